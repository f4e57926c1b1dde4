import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { DayGridChart, GridDayState } from '../../domain/rules/rule-breakdown';
import { formatCount } from '../../domain/text/format-quantity';
import { Text } from '../../shared/components/text';
import type { ColorRole } from '../../shared/theme/colors';
import { spacing } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/theme';

const CELL_WIDTH = 13;
const CELL_HEIGHT = 10;
const CELL_RADIUS = 2.5;
const CELL_GAP = 3;

interface CellStyle {
  label: string;
  fill: ColorRole;
  stroke?: ColorRole;
}

const STATE_STYLES: Record<GridDayState, CellStyle> = {
  counted: { label: 'Counted', fill: 'primary' },
  over: { label: 'Over the limit', fill: 'dangerTint', stroke: 'danger' },
  planned: { label: 'Planned', fill: 'primaryTint', stroke: 'primary' },
  excluded: { label: 'Permit', fill: 'controlBorder' },
  empty: { label: 'Away', fill: 'chartTrack' },
};

function getColumnCount(dayCount: number): number {
  if (dayCount <= 60) return 15;
  return dayCount <= 200 ? 20 : 25;
}

/** Returns the outline of one cell, grown by `outset` on each side. */
function drawCell(index: number, columnCount: number, outset: number): string {
  const left = CELL_GAP + (index % columnCount) * (CELL_WIDTH + CELL_GAP) - outset;
  const top = CELL_GAP + Math.floor(index / columnCount) * (CELL_HEIGHT + CELL_GAP) - outset;
  const radius = CELL_RADIUS + outset;
  const width = CELL_WIDTH - 2 * CELL_RADIUS;
  const height = CELL_HEIGHT - 2 * CELL_RADIUS;
  const arc = `a${radius} ${radius} 0 0 1 `;
  return (
    `M${left + radius} ${top}h${width}${arc}${radius} ${radius}v${height}${arc}${-radius} ${radius}` +
    `h${-width}${arc}${-radius} ${-radius}v${-height}${arc}${radius} ${-radius}z`
  );
}

interface DayGridProps extends DayGridChart {
  /** Names the cell at `referenceIndex` in the legend. */
  referenceLabel: string;
}

/** Draws one path per state, which is far cheaper than one view per day. */
export function DayGrid({ days, referenceIndex, referenceLabel }: DayGridProps): ReactElement {
  const { colors } = useTheme();
  const columnCount = getColumnCount(days.length);
  const width = columnCount * (CELL_WIDTH + CELL_GAP) + CELL_GAP;
  const height = Math.ceil(days.length / columnCount) * (CELL_HEIGHT + CELL_GAP) + CELL_GAP;
  const groups = Object.entries(STATE_STYLES)
    .map(([state, style]) => ({
      ...style,
      state,
      indexes: days.flatMap((day, index) => (day === state ? [index] : [])),
    }))
    .filter(({ indexes }) => indexes.length > 0);
  const usedGroups = groups.filter(({ state }) => state !== 'empty');
  const description = usedGroups.map(({ label, indexes }) => `${label}: ${formatCount(indexes.length, 'day')}.`);

  return (
    <View
      accessible
      role="img"
      aria-label={[`Grid of ${formatCount(days.length, 'day')}.`, ...description].join(' ')}
      style={styles.chart}
    >
      <View style={[styles.grid, { aspectRatio: width / height }]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {groups.map(({ label, fill, stroke, indexes }) => (
            <Path
              key={label}
              d={indexes.map((index) => drawCell(index, columnCount, stroke ? -0.75 : 0)).join('')}
              fill={colors[fill]}
              stroke={stroke && colors[stroke]}
              strokeWidth={1.5}
            />
          ))}
          {referenceIndex !== null && (
            <Path d={drawCell(referenceIndex, columnCount, 1.25)} fill="none" stroke={colors.warning} strokeWidth={2} />
          )}
        </Svg>
      </View>
      <View style={styles.legend}>
        {usedGroups.map(({ label, fill, stroke, indexes }) => (
          <LegendItem key={label} label={`${label} ${indexes.length}`} fill={fill} stroke={stroke} />
        ))}
        {referenceIndex !== null && <LegendItem label={referenceLabel} fill="surface" stroke="warning" />}
      </View>
    </View>
  );
}

function LegendItem({ label, fill, stroke = fill }: CellStyle): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: colors[fill], borderColor: colors[stroke] }]} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  grid: { marginHorizontal: -CELL_GAP },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: CELL_WIDTH, height: CELL_HEIGHT, borderWidth: 1.5, borderRadius: CELL_RADIUS },
});
