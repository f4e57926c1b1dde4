import { type ReactElement, memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { formatMapDescription } from '../../domain/journey/format-journey';
import type { CountryTotal } from '../../domain/journey/summarize-journey';
import { loadWorldMap } from '../../domain/journey/world-map';
import { useTheme } from '../../shared/theme/theme';

// In map units.
const DOT_RADIUS = 7;
const DOT_OUTLINE_WIDTH = 2;
const BORDER_WIDTH = 0.8;

interface WorldMapViewProps {
  countryTotals: readonly CountryTotal[];
}

/** Draws all land as one path and the visited countries as a second, because each path is a native view. */
export const WorldMapView = memo(function WorldMapView({ countryTotals }: WorldMapViewProps): ReactElement {
  const { colors } = useTheme();
  const { width, height, outlines, dots } = loadWorldMap();
  const visitedOutlines = countryTotals.map(({ countryCode }) => outlines[countryCode] ?? '');
  return (
    <View
      accessible
      role="img"
      aria-label={formatMapDescription(countryTotals)}
      style={{ width: '100%', aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <G stroke={colors.surface} strokeWidth={BORDER_WIDTH} strokeLinejoin="round">
          <Path d={Object.values(outlines).join('')} fill={colors.chartTrack} />
          <Path d={visitedOutlines.join('')} fill={colors.primary} />
        </G>
        <G fill={colors.primary} stroke={colors.surface} strokeWidth={DOT_OUTLINE_WIDTH}>
          {countryTotals.map(({ countryCode }) => {
            const dot = dots[countryCode];
            return dot && <Circle key={countryCode} cx={dot.x} cy={dot.y} r={DOT_RADIUS} />;
          })}
        </G>
      </Svg>
    </View>
  );
});
