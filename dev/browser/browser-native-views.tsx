import type { ReactElement } from 'react';

import { isCalendarDate } from '../../src/domain/dates/calendar-date';
import type { NativeDatePickerProps, NativeViews } from '../../src/shared/native-views';
import { useTheme } from '../../src/shared/theme/theme';
import { FONT_FAMILIES } from '../../src/shared/theme/typography';
import { BrowserPdfViewer } from './browser-pdf-viewer';

function BrowserDatePicker({ value, minDate, maxDate, onChange }: NativeDatePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <input
      aria-label="Date"
      type="date"
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => isCalendarDate(target.value) && onChange(target.value)}
      style={{
        padding: 16,
        border: `1px solid ${colors.border}`,
        borderRadius: 12,
        font: `17px ${FONT_FAMILIES.sans}`,
        color: colors.text,
        background: colors.background,
        colorScheme,
      }}
    />
  );
}

export function createBrowserNativeViews(fontScale: number): NativeViews {
  return {
    datePickerPresentation: 'inline',
    DatePicker: BrowserDatePicker,
    PdfViewer: BrowserPdfViewer,
    useFontScale: () => fontScale,
  };
}
