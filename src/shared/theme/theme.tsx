import { type PropsWithChildren, type ReactElement, createContext, use, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { useNativeViews } from '../native-views';
import { COLORS_BY_SCHEME, type Colors } from './colors';

const LARGE_TEXT_FONT_SCALE = 1.3;

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
  fontScale: number;
  /** True when side-by-side content should stack vertically to fit the text. */
  isLargeText: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { useFontScale } = useNativeViews();
  const fontScale = useFontScale();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo<Theme>(
    () => ({
      colorScheme,
      colors: COLORS_BY_SCHEME[colorScheme],
      fontScale,
      isLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
    }),
    [colorScheme, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider');
  return theme;
}

/** Returns a hook that yields the style sheet for the current theme. Each sheet is built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
