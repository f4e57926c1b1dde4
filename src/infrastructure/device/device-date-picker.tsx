import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import type { CalendarDate } from '../../domain/dates/calendar-date';
import type { NativeDatePickerProps } from '../../shared/native-views';

interface CommonOptions {
  mode: 'date';
  timeZoneName: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

function toUtcNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

/** The picker runs in UTC, because its native time zone can differ from the one that Hermes has cached. */
function buildCommonOptions({ value, minDate, maxDate, onChange }: NativeDatePickerProps): CommonOptions {
  return {
    mode: 'date',
    timeZoneName: 'UTC',
    value: toUtcNoon(value),
    minimumDate: toUtcNoon(minDate),
    maximumDate: toUtcNoon(maxDate),
    onValueChange: (_event, date) => onChange(date.toISOString().slice(0, 10)),
  };
}

export function IosInlineDatePicker(props: NativeDatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...buildCommonOptions(props)}
      display="inline"
      accentColor={props.accentColor}
      style={styles.inline}
    />
  );
}

/** Opens the dialog once on mount. The library's component would reopen it whenever a callback changed. */
export function AndroidDateDialog(props: NativeDatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    const { clearAction, onDismiss } = props;
    DateTimePickerAndroid.open({
      ...buildCommonOptions(props),
      ...(clearAction && { neutralButton: { label: clearAction.label }, onNeutralButtonPress: clearAction.onPress }),
      onDismiss,
      onError: onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

const styles = StyleSheet.create({
  inline: { alignSelf: 'center' },
});
