import { type ReactElement, useState } from 'react';

import { useToday } from '../../application/today-store';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import { formatDate, formatDayMonth } from '../../domain/dates/format-date';
import { DatePicker } from '../../shared/components/date-picker';
import { SettingRow } from './setting-row';

const LABEL = 'What if it were';

interface WhatIfRowProps {
  /** Undefined for today. */
  date: CalendarDate | undefined;
  onChange: (date: CalendarDate | undefined) => void;
}

export function WhatIfRow({ date, onChange }: WhatIfRowProps): ReactElement {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        label={LABEL}
        value={date ? formatDate(date) : `Today, ${formatDayMonth(today)}`}
        icon="calendar"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={LABEL}
          today={today}
          initialDate={date ?? today}
          onConfirm={(pickedDate) => onChange(pickedDate === today ? undefined : pickedDate)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
