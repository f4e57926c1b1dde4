const LIGHT_COLORS = {
  background: '#F3F2EC',
  surface: '#FAF9F5',
  surfaceMuted: '#ECECE4',
  text: '#1D2420',
  textSecondary: '#4F5C54',
  textTertiary: '#5D6A62',
  border: '#E4E3DA',
  controlBorder: '#828C85',
  /** Inactive marks in charts, and land on the map. */
  chartTrack: '#DCDBD0',
  primary: '#1E5C45',
  primaryTint: '#E1EEE6',
  onPrimary: '#FAF9F5',
  counterBody: '#1E5C45',
  counterFooter: '#174936',
  counterText: '#FAF9F5',
  /** A fill only. Its contrast on the background is 2.1, so text uses `warningText`. */
  warning: '#D4A84F',
  warningText: '#7A5A18',
  warningTint: '#F1E8CA',
  warningFooter: '#EBE0BC',
  danger: '#A1443A',
  dangerTint: '#F6E6E2',
  dangerFooter: '#F1DCD7',
  backdrop: 'rgba(17, 23, 19, 0.5)',
  shadow: 'rgba(29, 36, 32, 0.16)',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

const DARK_COLORS: Colors = {
  background: '#111713',
  surface: '#1A211C',
  surfaceMuted: '#232C25',
  text: '#F0F2EB',
  textSecondary: '#C4CEC4',
  textTertiary: '#9BA79E',
  border: '#2E3931',
  controlBorder: '#6B786F',
  chartTrack: '#303B33',
  primary: '#78C99A',
  primaryTint: '#22352A',
  onPrimary: '#102019',
  counterBody: '#1E4A38',
  counterFooter: '#173A2C',
  counterText: '#E1EEE6',
  warning: '#E0B95E',
  warningText: '#E0B95E',
  warningTint: '#3D3521',
  warningFooter: '#352E1C',
  danger: '#E0877C',
  dangerTint: '#3B2523',
  dangerFooter: '#33201E',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type Tone = 'primary' | 'warning' | 'danger' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  warning: { foreground: 'warningText', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
};
