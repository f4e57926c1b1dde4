import { type ReactElement, useState } from 'react';

import type { CalendarDate } from '../../domain/dates/calendar-date';
import { formatDate } from '../../domain/dates/format-date';
import { DatePicker, type DatePickerProps } from './date-picker';
import { PickerField } from './field';
import { Icon } from './icon';

interface DateFieldProps extends Pick<DatePickerProps, 'today' | 'clearLabel' | 'onClear'> {
  label: string;
  value: CalendarDate | null;
  /** The date that the picker opens on while `value` is null. Defaults to `today`. */
  defaultDate?: CalendarDate;
  placeholder?: string;
  error?: string;
  onChange: (date: CalendarDate) => void;
}

export function DateField({
  label,
  value,
  today,
  defaultDate = today,
  placeholder = 'Not set',
  error,
  clearLabel,
  onChange,
  onClear,
}: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={value && formatDate(value)}
        placeholder={placeholder}
        error={error}
        trailing={<Icon name="calendar" color="primary" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={label}
          today={today}
          initialDate={value ?? defaultDate}
          clearLabel={clearLabel}
          onConfirm={onChange}
          onClear={value === null ? undefined : onClear}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
