import * as flagSvgs from 'country-flag-icons/string/3x2';
import { type ReactElement, memo } from 'react';
import { View } from 'react-native';
import { type JsxAST, SvgAst, parse } from 'react-native-svg';

import type { CountryCode } from '../../domain/countries/countries';
import { createStyleHook } from '../theme/theme';
import { Icon } from './icon';

const astByCountryCode = new Map<CountryCode, JsxAST | null>();

function getFlagAst(countryCode: CountryCode): JsxAST | null {
  if (!astByCountryCode.has(countryCode)) {
    const svg = (flagSvgs as Record<string, string | undefined>)[countryCode];
    astByCountryCode.set(countryCode, svg ? parse(svg.replace(/ (xmlns|class)="[^"]*"/g, '')) : null);
  }
  return astByCountryCode.get(countryCode) ?? null;
}

interface FlagProps {
  /** An empty code shows a globe. */
  countryCode: CountryCode;
  width?: number;
}

/** A decorative flag. The country's name always appears beside it. */
export const Flag = memo(function Flag({ countryCode, width = 27 }: FlagProps): ReactElement {
  const styles = useStyles();
  const ast = getFlagAst(countryCode);
  const height = Math.round((width * 2) / 3);
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      {ast ? (
        <SvgAst ast={ast} override={{ width, height, preserveAspectRatio: 'none' }} />
      ) : (
        <Icon name="globe" size={height - 4} color="textTertiary" />
      )}
      <View style={styles.outline} />
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.surfaceMuted,
  },
  outline: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: 'rgba(128, 128, 128, 0.28)',
  },
}));
