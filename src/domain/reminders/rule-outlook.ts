import type { CalendarDate } from '../dates/calendar-date';
import type { RuleInstance } from '../rules/rule-instance';
import { evaluateRule, findStatusChanges, getRuleTitle } from '../rules/rule-templates';
import { formatDaysLeft } from '../rules/templates/counter-wording';
import type { Stay } from '../stays/stay';
import type { RuleReminder } from './planned-reminder';
import { buildReminderId } from './reminder-id';

/** What a rule could remind of, whatever the user has already been told. */
interface RuleOutlook {
  /** Describes the current status. Null while it is green. */
  alert: RuleReminder | null;
  /** One for each status change of the current and planned stays. */
  reminders: readonly RuleReminder[];
}

const cacheEntriesByRule = new WeakMap<
  RuleInstance,
  { stays: readonly Stay[]; today: CalendarDate; outlook: RuleOutlook }
>();

/** Counts days only when `rule`, `stays` or `today` has changed, which a foreground or a document save does not. */
export function getRuleOutlook(rule: RuleInstance, stays: readonly Stay[], today: CalendarDate): RuleOutlook {
  const entry = cacheEntriesByRule.get(rule);
  if (entry?.stays === stays && entry.today === today) return entry.outlook;
  const outlook = computeRuleOutlook(rule, stays, today);
  cacheEntriesByRule.set(rule, { stays, today, outlook });
  return outlook;
}

function computeRuleOutlook(rule: RuleInstance, stays: readonly Stay[], today: CalendarDate): RuleOutlook {
  function buildReminder(fields: Pick<RuleReminder, 'date' | 'status' | 'summary' | 'countryCode'>): RuleReminder {
    const source = { sourceType: 'rule', sourceId: rule.id } as const;
    const id = buildReminderId({ ...source, date: fields.date, threshold: fields.status });
    return { ...source, ...fields, id, ruleTitle: getRuleTitle(rule) };
  }

  const { status, summary } = evaluateRule(rule, stays, { today });
  return {
    alert: status === 'green' ? null : buildReminder({ date: today, status, summary, countryCode: null }),
    reminders: findStatusChanges(rule, stays, { today }).map((change) =>
      buildReminder({
        date: change.date,
        status: change.status,
        summary: formatDaysLeft(change.remainingDayCount),
        countryCode: change.stay.countryCode,
      }),
    ),
  };
}
