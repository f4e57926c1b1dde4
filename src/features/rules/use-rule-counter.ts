import { useMemo } from 'react';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import type { RuleInstance } from '../../domain/rules/rule-instance';
import type { RuleCounter } from '../../domain/rules/rule-template';
import { evaluateRule } from '../../domain/rules/rule-templates';

/** `rule` must be enabled. Without `referenceDate`, returns today's counter. */
export function useRuleCounter(rule: RuleInstance, referenceDate?: CalendarDate): RuleCounter {
  const stays = useJournal((journal) => journal.stays);
  const today = useToday();
  return useMemo(() => evaluateRule(rule, stays, { today, referenceDate }), [rule, stays, today, referenceDate]);
}
