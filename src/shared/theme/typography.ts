import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { IBMPlexMono_500Medium, Inter_400Regular, Inter_600SemiBold, Newsreader_500Medium };

export const FONT_FAMILIES = {
  serif: 'Newsreader_500Medium',
  sans: 'Inter_400Regular',
  sansStrong: 'Inter_600SemiBold',
  mono: 'IBMPlexMono_500Medium',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

interface VariantDefinition {
  family: keyof typeof FONT_FAMILIES;
  fontSize: number;
  lineHeight: number;
  /** Display sizes grow less than body text, as they do in the platforms' own type scales. */
  maxFontScale: number;
}

const TEXT_VARIANTS = {
  counter: { family: 'serif', fontSize: 52, lineHeight: 56, maxFontScale: 1.2 },
  title: { family: 'serif', fontSize: 32, lineHeight: 38, maxFontScale: 1.25 },
  headline: { family: 'serif', fontSize: 26, lineHeight: 32, maxFontScale: 1.4 },
  section: { family: 'serif', fontSize: 21, lineHeight: 26, maxFontScale: 1.6 },
  itemTitle: { family: 'serif', fontSize: 19, lineHeight: 24, maxFontScale: 1.7 },
  body: { family: 'sans', fontSize: 15, lineHeight: 22, maxFontScale: 2 },
  bodyStrong: { family: 'sansStrong', fontSize: 15, lineHeight: 22, maxFontScale: 2 },
  caption: { family: 'sans', fontSize: 13, lineHeight: 18, maxFontScale: 2 },
  captionStrong: { family: 'sansStrong', fontSize: 13, lineHeight: 18, maxFontScale: 2 },
  small: { family: 'sans', fontSize: 11, lineHeight: 14, maxFontScale: 2 },
  smallStrong: { family: 'sansStrong', fontSize: 11, lineHeight: 14, maxFontScale: 2 },
  label: { family: 'mono', fontSize: 12, lineHeight: 16, maxFontScale: 1.7 },
  numeric: { family: 'mono', fontSize: 13, lineHeight: 18, maxFontScale: 2 },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Newsreader sits high in its line box by this fraction of the font size. */
const SERIF_BASELINE_OFFSET = 0.12;

/** Returns the style of `variant` at the system's `fontScale`. Use it with `allowFontScaling={false}`. */
export function getTextStyle(variant: TextVariant, fontScale: number): TextStyle {
  const { family, fontSize, lineHeight, maxFontScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, maxFontScale);
  return {
    fontFamily: FONT_FAMILIES[family],
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    // The tabular figures of Inter also widen its hyphen, so prose keeps proportional ones.
    ...(family === 'serif' && { fontVariant: ['tabular-nums'], top: fontSize * scale * SERIF_BASELINE_OFFSET }),
    ...(variant === 'label' && { letterSpacing: 1, textTransform: 'uppercase' }),
  };
}
