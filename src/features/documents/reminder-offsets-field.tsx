import { type ReactElement, useMemo, useState } from 'react';

import { useApplication } from '../../application/application';
import { getUpcomingReminderDates } from '../../application/documents/editor-actions';
import { useToday } from '../../application/today-store';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import { formatShortDate } from '../../domain/dates/format-date';
import { DEFAULT_REMINDER_OFFSETS_DAYS, MAX_REMINDER_OFFSET_COUNT } from '../../domain/documents/document';
import { REMINDER_HOUR, normalizeOffsets } from '../../domain/documents/reminder-dates';
import { formatList } from '../../domain/text/format-quantity';
import { Chip, ChipRow } from '../../shared/components/chip';
import { Field } from '../../shared/components/field';
import { Notice } from '../../shared/components/notice';
import { AddReminderDialog } from './add-reminder-dialog';
import { formatOffset } from './format-document';

interface ReminderOffsetsFieldProps {
  expiryDate: CalendarDate | null;
  offsetsDays: number[];
  error?: string;
  onChange: (offsetsDays: number[]) => void;
}

export function ReminderOffsetsField({
  expiryDate,
  offsetsDays,
  error,
  onChange,
}: ReminderOffsetsFieldProps): ReactElement {
  const application = useApplication();
  const today = useToday();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // A deselected offset keeps its chip, so that it can be selected again.
  const [chipOffsets, setChipOffsets] = useState(() =>
    normalizeOffsets([...DEFAULT_REMINDER_OFFSETS_DAYS, ...offsetsDays]),
  );
  const upcomingDates = useMemo(
    () =>
      getUpcomingReminderDates(application, { expiryDate, reminderOffsetsDays: offsetsDays }).map((date) =>
        date === today ? 'today' : formatShortDate(date, today),
      ),
    [application, expiryDate, offsetsDays, today],
  );

  function addOffset(offsetDays: number): void {
    setChipOffsets(normalizeOffsets([...chipOffsets, offsetDays]));
    onChange(normalizeOffsets([...offsetsDays, offsetDays]));
  }

  function toggleOffset(offsetDays: number): void {
    if (offsetsDays.includes(offsetDays)) onChange(offsetsDays.filter((other) => other !== offsetDays));
    else addOffset(offsetDays);
  }

  function getHint(): string | undefined {
    if (expiryDate === null) return 'Set the expiry date to get reminders.';
    if (expiryDate < today) return 'This document has expired, so there are no reminders.';
    if (offsetsDays.length === 0) return 'You won’t be reminded.';
    return upcomingDates.length > 0 ? `Next: ${formatList(upcomingDates)}, around ${REMINDER_HOUR}:00.` : undefined;
  }

  const hint = getHint();
  return (
    <Field label="Remind me before it expires" hint={hint} error={error}>
      <ChipRow>
        {chipOffsets.map((offsetDays) => (
          <Chip
            key={offsetDays}
            role="checkbox"
            label={formatOffset(offsetDays)}
            isSelected={offsetsDays.includes(offsetDays)}
            onPress={() => toggleOffset(offsetDays)}
          />
        ))}
        {offsetsDays.length < MAX_REMINDER_OFFSET_COUNT && (
          <Chip icon="add" label="Add" accessibilityLabel="Add reminder" onPress={() => setIsDialogOpen(true)} />
        )}
      </ChipRow>
      {hint === undefined && (
        <Notice
          tone="warning"
          icon="bellOff"
          title="No reminder is left"
          message={expiryDate === today ? 'This document expires today.' : 'These dates have passed. Add a later one.'}
        />
      )}
      {isDialogOpen && (
        <AddReminderDialog selectedOffsets={offsetsDays} onAdd={addOffset} onClose={() => setIsDialogOpen(false)} />
      )}
    </Field>
  );
}
