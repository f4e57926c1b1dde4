import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import type { RuleInstance } from '../../domain/rules/rule-instance';
import { getRuleBreakdown, getRuleTemplate } from '../../domain/rules/rule-templates';
import { describeWhatIfAssumption, formatOpenStayCountries } from '../../domain/rules/what-if';
import { ListCard } from '../../shared/components/card';
import { Disclaimer } from '../../shared/components/disclaimer';
import { ListRow } from '../../shared/components/list-row';
import { Notice } from '../../shared/components/notice';
import { StackScreen } from '../../shared/layout/stack-screen';
import { RemindersOffBanner } from '../reminders/reminders-off-banner';
import { UpcomingRuleReminders } from '../reminders/upcoming-rule-reminders';
import { ParameterRow } from './parameter-row';
import { ReferenceLink } from './reference-link';
import { CountedStays, Overstays, PermitQuestion, WindowCard } from './rule-breakdown-sections';
import { RuleCard } from './rule-card';
import { useRuleCounter } from './use-rule-counter';
import { WarningThresholdRow } from './warning-threshold-row';
import { WhatIfRow } from './what-if-row';

export function EnabledRuleDetail({ rule }: { rule: RuleInstance }): ReactElement {
  const stays = useJournal((journal) => journal.stays);
  const today = useToday();
  const [referenceDate, setReferenceDate] = useState<CalendarDate>();
  const counter = useRuleCounter(rule, referenceDate);
  const breakdown = useMemo(
    () => getRuleBreakdown(rule, stays, { today, referenceDate }),
    [rule, stays, today, referenceDate],
  );
  const template = getRuleTemplate(rule);
  const parameterChoice = template.getParameterChoice?.(rule, today);

  return (
    <StackScreen
      title={template.getTitle(rule)}
      action={{ label: 'Plan', onPress: () => router.push(`/planner/${encodeURIComponent(rule.id)}`) }}
    >
      {referenceDate && (
        <Notice
          icon="calendar"
          message={describeWhatIfAssumption(rule, stays, { today, referenceDate })}
          actions={[{ label: 'Back to today', onPress: () => setReferenceDate(undefined) }]}
        />
      )}
      <RuleCard counter={counter} />
      <Disclaimer />
      {breakdown.permitQuestionStay && <PermitQuestion stay={breakdown.permitQuestionStay} />}
      <ListCard>
        <WhatIfRow date={referenceDate} onChange={setReferenceDate} />
        {parameterChoice && <ParameterRow rule={rule} choice={parameterChoice} />}
      </ListCard>
      <WindowCard breakdown={breakdown} isWhatIf={referenceDate !== undefined} />
      <CountedStays breakdown={breakdown} />
      {breakdown.overstays.length > 0 && (
        <Overstays overstays={breakdown.overstays} ongoingCountries={formatOpenStayCountries(rule, stays, today)} />
      )}
      <ListCard>
        <WarningThresholdRow rule={rule} />
        {!template.builtInParams && (
          <ListRow
            icon="edit"
            title="Edit limit"
            subtitle={template.getDescription(rule)}
            onPress={() => router.push(`/day-limit/${encodeURIComponent(rule.id)}`)}
          />
        )}
      </ListCard>
      <RemindersOffBanner />
      <UpcomingRuleReminders ruleId={rule.id} />
      <ReferenceLink rule={rule} />
    </StackScreen>
  );
}
