import type { CalendarDate } from '../dates/calendar-date';
import { formatShortDate } from '../dates/format-date';
import type { RuleInstance } from '../rules/rule-instance';
import {
  type StayVerdict,
  findRequiredExit,
  getOverLimitPhrase,
  getPlannedStayVerdicts,
  getRuleTitle,
} from '../rules/rule-templates';
import { type Stay, isPlannedStay } from '../stays/stay';
import { selectRelevantStays } from './relevant-stays';
import { describeRequiredExit, describeTrip } from './stay-wording';

interface RuleVerdict {
  rule: RuleInstance;
  relevantStays: readonly Stay[];
  verdict: StayVerdict;
}

export interface PlannedStay {
  stay: Stay;
  /** Null when no enabled rule counts the stay. */
  status: 'fits' | 'goes_over' | null;
  ruleVerdicts: readonly RuleVerdict[];
}

export interface PlannedStayNote {
  kind: StayVerdict['kind'];
  text: string;
}

/** Returns the planned stays in the order of `stays`, each with the verdicts of the `enabledRules` that count it. */
export function listPlannedStays(
  enabledRules: readonly RuleInstance[],
  stays: readonly Stay[],
  today: CalendarDate,
): PlannedStay[] {
  const plannedStays = stays.filter((stay) => isPlannedStay(stay, today));
  if (plannedStays.length === 0) return [];
  const results = enabledRules.map((rule) => {
    const relevantStays = selectRelevantStays(rule, stays, today);
    return { rule, relevantStays, verdicts: getPlannedStayVerdicts(rule, relevantStays, { today }) };
  });
  return plannedStays.map((stay) => {
    const ruleVerdicts = results.flatMap(({ rule, relevantStays, verdicts }) => {
      const verdict = verdicts.get(stay.id);
      return verdict ? { rule, relevantStays, verdict } : [];
    });
    if (ruleVerdicts.length === 0) return { stay, status: null, ruleVerdicts };
    const goesOver = ruleVerdicts.some(({ verdict }) => verdict.kind === 'goes_over');
    return { stay, status: goesOver ? 'goes_over' : 'fits', ruleVerdicts };
  });
}

/** Explains the status: each limit that the stay exceeds or, when it fits, the conditions on which it does. */
export function getPlannedStayNotes(
  { stay, status, ruleVerdicts }: PlannedStay,
  today: CalendarDate,
): PlannedStayNote[] {
  if (status === 'goes_over') {
    return ruleVerdicts.flatMap(({ rule, verdict }) => {
      if (verdict.kind !== 'goes_over') return [];
      const overstayDate = formatShortDate(verdict.overstayDate, today);
      return { kind: verdict.kind, text: `${getRuleTitle(rule)}: ${getOverLimitPhrase(rule)} from ${overstayDate}.` };
    });
  }

  const notes: PlannedStayNote[] = [];
  const verdicts = ruleVerdicts.map(({ verdict }) => verdict);
  const [requiredExit] = ruleVerdicts
    .flatMap(({ rule, relevantStays }) => findRequiredExit(rule, relevantStays, stay, { today }) ?? [])
    .sort((first, second) => first.exitDate.localeCompare(second.exitDate));
  if (requiredExit) notes.push({ kind: 'fits', text: describeRequiredExit(requiredExit, today) });

  const breakingVerdict = verdicts.find((verdict) => verdict.kind === 'breaks_later_stay');
  const [lastAllowedDate] = verdicts
    .flatMap((verdict) => (verdict.kind === 'fits' ? verdict.lastAllowedDate : []))
    .sort();
  if (breakingVerdict) {
    const text = `Leaves too few days for your ${describeTrip(breakingVerdict.laterStay, today)}.`;
    notes.push({ kind: breakingVerdict.kind, text });
  } else if (stay.exitDate === null && lastAllowedDate) {
    notes.push({
      kind: 'fits',
      text: `No exit date yet. It can run until ${formatShortDate(lastAllowedDate, today)} at most.`,
    });
  }
  return notes;
}
