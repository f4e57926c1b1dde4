import type { ReactElement } from 'react';

import { useReminderState } from '../../application/reminders/reminder-store';
import { useToday } from '../../application/today-store';
import { getCountryNameInSentence } from '../../domain/countries/countries';
import { formatShortDate, formatWeekday } from '../../domain/dates/format-date';
import { REMINDER_HOUR } from '../../domain/documents/reminder-dates';
import type { RuleReminder } from '../../domain/reminders/planned-reminder';
import { formatCount } from '../../domain/text/format-quantity';
import { Badge } from '../../shared/components/badge';
import { ListCard } from '../../shared/components/card';
import { ListRow } from '../../shared/components/list-row';
import { Section } from '../../shared/components/section';
import { Text } from '../../shared/components/text';

const MAX_ROW_COUNT = 8;

export function UpcomingRuleReminders({ ruleId }: { ruleId: string }): ReactElement | null {
  const today = useToday();
  const plan = useReminderState((state) => state.plan);
  const isGranted = useReminderState((state) => state.permissionStatus === 'granted');
  if (!plan) return null;

  const reminders = plan.upcoming.filter(
    (reminder): reminder is RuleReminder => reminder.sourceType === 'rule' && reminder.sourceId === ruleId,
  );
  const hiddenCount = reminders.length - MAX_ROW_COUNT;
  const hiddenText = hiddenCount > 0 ? `And ${formatCount(hiddenCount, 'later reminder')}. ` : '';
  const deliveryText = isGranted
    ? `They arrive around ${REMINDER_HOUR}:00, even when Daymark is closed.`
    : 'They arrive only if you allow notifications.';

  return (
    <Section title="Upcoming reminders" variant="label">
      {reminders.length > 0 && (
        <ListCard>
          {reminders.slice(0, MAX_ROW_COUNT).map(({ id, date, status, summary, countryCode }) => (
            <ListRow
              key={id}
              title={`${formatWeekday(date)} ${formatShortDate(date, today)}`}
              subtitle={countryCode ? `If you’re in ${getCountryNameInSentence(countryCode)}` : undefined}
              trailing={<Badge label={summary} tone={status === 'red' ? 'danger' : 'warning'} />}
            />
          ))}
        </ListCard>
      )}
      <Text variant="caption" color="textTertiary">
        {reminders.length > 0
          ? hiddenText + deliveryText
          : 'None for now. One is set whenever a current or planned stay nears the limit.'}
      </Text>
    </Section>
  );
}
