import { type ComponentType, createContext, use } from 'react';

import type { CalendarDate } from '../domain/dates/calendar-date';

export interface NativeDatePickerProps {
  value: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  accentColor: string;
  /** An extra button of a dialog. */
  clearAction?: { label: string; onPress: () => void };
  /** An inline picker calls it on each selection, and a dialog once on confirmation. */
  onChange: (date: CalendarDate) => void;
  /** Called when a dialog closes without a selection. */
  onDismiss: () => void;
}

export interface NativePdfViewerProps {
  uri: string;
  backgroundColor: string;
  onError: (reason: 'password-protected' | 'damaged') => void;
}

/** The parts of the UI that only the platform can supply. The entry point provides the implementations. */
export interface NativeViews {
  datePickerPresentation: 'inline' | 'dialog';
  DatePicker: ComponentType<NativeDatePickerProps>;
  PdfViewer: ComponentType<NativePdfViewerProps>;
  /** Returns the text size multiplier from the accessibility settings. */
  useFontScale: () => number;
}

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const nativeViews = use(NativeViewsContext);
  if (!nativeViews) throw new Error('useNativeViews requires a NativeViewsContext provider');
  return nativeViews;
}
