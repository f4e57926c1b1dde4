import { type CalendarDate, getEarlierDate } from '../dates/calendar-date';
import { formatShortDate } from '../dates/format-date';
import type { RuleInstance } from '../rules/rule-instance';
import {
  type RequiredExit,
  type StayVerdict,
  findRequiredExit,
  getOverLimitPhrase,
  getPlannedStayVerdicts,
  getRuleTitle,
} from '../rules/rule-templates';
import { type Stay, findCurrentStay, isPlannedStay } from '../stays/stay';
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
  /** A later stay that this one takes over a limit. Set only on the latest of the stays that do so. */
  brokenStay: Stay | undefined;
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
  const recentStays = selectRelevantStays(enabledRules, stays, today);
  const plannedStays = recentStays.filter((stay) => isPlannedStay(stay, today));
  if (plannedStays.length === 0) return [];
  const results = enabledRules.map((rule) => {
    const relevantStays = selectRelevantStays([rule], recentStays, today);
    return { rule, relevantStays, verdicts: getPlannedStayVerdicts(rule, relevantStays, { today }) };
  });
  const judgedStays = plannedStays.map((stay) => {
    const ruleVerdicts = results.flatMap(({ rule, relevantStays, verdicts }) => {
      const verdict = verdicts.get(stay.id);
      return verdict ? { rule, relevantStays, verdict } : [];
    });
    return { stay, ruleVerdicts, status: getStatus(ruleVerdicts), brokenStay: findBrokenStay(ruleVerdicts) };
  });
  const latestCauses = new Map(judgedStays.map(({ stay, brokenStay }) => [brokenStay, stay]));
  return judgedStays.map((judged) =>
    latestCauses.get(judged.brokenStay) === judged.stay ? judged : { ...judged, brokenStay: undefined },
  );
}

function getStatus(ruleVerdicts: readonly RuleVerdict[]): PlannedStay['status'] {
  if (ruleVerdicts.length === 0) return null;
  return ruleVerdicts.some(({ verdict }) => verdict.kind === 'goes_over') ? 'goes_over' : 'fits';
}

function findBrokenStay(ruleVerdicts: readonly RuleVerdict[]): Stay | undefined {
  return ruleVerdicts.map(({ verdict }) => verdict).find((verdict) => verdict.kind === 'breaks_later_stay')?.laterStay;
}

/** Explains the status: each limit that the stay exceeds, and the conditions on which it fits. */
export function getPlannedStayNotes(plannedStay: PlannedStay, today: CalendarDate): PlannedStayNote[] {
  const { stay, status, ruleVerdicts, brokenStay } = plannedStay;
  const notes = ruleVerdicts.flatMap<PlannedStayNote>(({ rule, verdict }) => {
    if (verdict.kind !== 'goes_over') return [];
    const overstayDate = formatShortDate(verdict.overstayDate, today);
    return { kind: verdict.kind, text: `${getRuleTitle(rule)}: ${getOverLimitPhrase(rule)} from ${overstayDate}.` };
  });

  const requiredExit = findEarliestRequiredExit(plannedStay, today);
  if (requiredExit) notes.push({ kind: 'fits', text: describeRequiredExit(requiredExit, today) });

  if (status === 'fits' && brokenStay) {
    notes.push({ kind: 'breaks_later_stay', text: `Leaves too few days for your ${describeTrip(brokenStay, today)}.` });
  }

  const lastAllowedDates = ruleVerdicts.flatMap(({ verdict }) =>
    verdict.kind === 'fits' ? verdict.lastAllowedDate : [],
  );
  if (stay.exitDate === null && status === 'fits' && lastAllowedDates.length === ruleVerdicts.length) {
    const lastDay = formatShortDate(lastAllowedDates.reduce(getEarlierDate), today);
    notes.push({ kind: 'fits', text: `No exit date yet. It can run until ${lastDay} at most.` });
  }
  return notes;
}

/** Returns the exit from the current stay that lets `stay` fit every rule, or null when none is needed or none helps. */
function findEarliestRequiredExit({ stay, ruleVerdicts }: PlannedStay, today: CalendarDate): RequiredExit | null {
  let earliestExit: RequiredExit | null = null;
  for (const { rule, relevantStays, verdict } of ruleVerdicts) {
    const goesOver = verdict.kind === 'goes_over';
    // A trip that goes over may fit if the current stay ends before its recorded exit date.
    const stays = goesOver ? clearCurrentExitDate(relevantStays, today) : relevantStays;
    const requiredExit = findRequiredExit(rule, stays, stay, { today });
    if (goesOver && !requiredExit) return null;
    if (requiredExit && (!earliestExit || requiredExit.exitDate < earliestExit.exitDate)) earliestExit = requiredExit;
  }
  return earliestExit;
}

function clearCurrentExitDate(stays: readonly Stay[], today: CalendarDate): Stay[] {
  const currentStay = findCurrentStay(stays, today);
  return stays.map((stay) => (stay === currentStay ? { ...stay, exitDate: null } : stay));
}
