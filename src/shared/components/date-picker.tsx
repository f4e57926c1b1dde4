import { type ReactElement, use, useEffect, useState } from 'react';

import { type CalendarDate, MIN_DATE, getMaxDate } from '../../domain/dates/calendar-date';
import { useNativeViews } from '../native-views';
import { ContentCoveredContext } from '../overlays/content-covered-context';
import { Sheet } from '../overlays/sheet';
import { useTheme } from '../theme/theme';
import { Button } from './button';

export interface DatePickerProps {
  title: string;
  today: CalendarDate;
  initialDate: CalendarDate;
  clearLabel?: string;
  onConfirm: (date: CalendarDate) => void;
  /** When set, the picker offers an action that removes the date. */
  onClear?: () => void;
  /** Called whenever the picker closes, after `onConfirm` or `onClear`. */
  onClose: () => void;
}

/** Shows the platform's date picker while mounted. Its limits are fixed, so the form reports reversed dates. */
export function DatePicker({
  title,
  today,
  initialDate,
  clearLabel = 'Clear',
  onConfirm,
  onClear,
  onClose,
}: DatePickerProps): ReactElement {
  const { DatePicker: NativeDatePicker, datePickerPresentation } = useNativeViews();
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const isCovered = use(ContentCoveredContext);

  // A native dialog is drawn above the lock screen, so it closes when the app locks.
  useEffect(() => {
    if (isCovered) onClose();
  }, [isCovered, onClose]);

  function confirmDate(date: CalendarDate): void {
    onConfirm(date);
    onClose();
  }

  function clearDate(): void {
    onClear?.();
    onClose();
  }

  const pickerProps = {
    value: selectedDate,
    minDate: MIN_DATE,
    maxDate: getMaxDate(today),
    accentColor: colors.primary,
    onDismiss: onClose,
  };
  if (datePickerPresentation === 'dialog') {
    return (
      <NativeDatePicker
        {...pickerProps}
        clearAction={onClear && { label: clearLabel, onPress: clearDate }}
        onChange={confirmDate}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <NativeDatePicker {...pickerProps} onChange={setSelectedDate} />
      <Button label="Done" onPress={() => confirmDate(selectedDate)} />
      {onClear && <Button label={clearLabel} variant="neutral" onPress={clearDate} />}
    </Sheet>
  );
}
