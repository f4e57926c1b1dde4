import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RuleStatus } from '../../domain/rules/rule-status';
import type { RuleCounter } from '../../domain/rules/rule-template';
import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import type { ColorRole } from '../../shared/theme/colors';
import { radius, spacing } from '../../shared/theme/metrics';
import { createStyleHook, useTheme } from '../../shared/theme/theme';
import { ProgressRing } from './progress-ring';

const STATUS_COLORS: Record<RuleStatus, Record<'body' | 'footer' | 'text', ColorRole>> = {
  green: { body: 'counterBody', footer: 'counterFooter', text: 'counterText' },
  amber: { body: 'warningTint', footer: 'warningFooter', text: 'warningText' },
  red: { body: 'dangerTint', footer: 'dangerFooter', text: 'danger' },
};

/** A longer value is a phrase, which is set smaller than a number or a date. */
const MAX_COUNTER_LENGTH = 7;

interface RuleCardProps {
  counter: RuleCounter;
  onPress?: () => void;
}

export function RuleCard({ counter, onPress }: RuleCardProps): ReactElement {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const { headline, progress } = counter;
  const { body, footer, text: color } = STATUS_COLORS[counter.status];

  const progressLabel = progress ? `${progress.usedDayCount} of ${progress.maxDayCount} days used` : '';

  const content = (
    <>
      <View style={[styles.body, { backgroundColor: colors[body] }]}>
        <View style={styles.top}>
          <View style={styles.titles}>
            <Text variant="label" color={color} style={styles.label}>
              {`${counter.label} · ${counter.statusLabel.replaceAll(' ', '\u00A0')}`}
            </Text>
            {headline.prefix && (
              <Text color={color} style={styles.prefix}>
                {headline.prefix}
              </Text>
            )}
            <View style={styles.headline}>
              <Text variant={headline.value.length > MAX_COUNTER_LENGTH ? 'title' : 'counter'} color={color}>
                {headline.value}
              </Text>
              {headline.suffix && (
                <Text color={color} style={styles.suffix}>
                  {headline.suffix}
                </Text>
              )}
            </View>
          </View>
          {progress && !isLargeText && <ProgressRing {...progress} label={progressLabel} color={color} />}
        </View>
        {progress && isLargeText && (
          <Text variant="caption" color={color}>
            {progressLabel}
          </Text>
        )}
        {counter.notes.map((note) => (
          <Text key={note} variant="caption" color={color}>
            {note}
          </Text>
        ))}
      </View>
      <View style={[styles.footer, { backgroundColor: colors[footer] }]}>
        {counter.facts.map((fact, index) => (
          <View key={fact.label} style={styles.fact}>
            {index > 0 && !isLargeText && <View style={[styles.separator, { backgroundColor: colors[color] }]} />}
            <Text variant="caption" color={color}>
              {fact.label}
            </Text>
            <Text variant="bodyStrong" color={color}>
              {fact.value}
            </Text>
          </View>
        ))}
      </View>
      {counter.warning && (
        <View style={styles.warning}>
          <Icon name="warning" size={18} color="danger" />
          <Text variant="captionStrong" color="danger" style={styles.titles}>
            {counter.warning}
          </Text>
        </View>
      )}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.card}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" style={styles.card}>
      {content}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  card: { overflow: 'hidden', borderRadius: radius.card },
  body: { padding: spacing.lg, paddingBottom: 14, gap: 6 },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  label: { letterSpacing: 0.6 },
  prefix: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  headline: { marginTop: spacing.xs, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: 8 },
  suffix: { paddingBottom: isLargeText ? 0 : 5, flexShrink: 1 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: isLargeText ? 'column' : 'row',
    rowGap: spacing.sm,
    columnGap: spacing.xl,
  },
  fact: isLargeText ? {} : { flex: 1 },
  separator: { position: 'absolute', top: 2, bottom: 2, left: -spacing.md, width: 1, opacity: 0.25 },
  warning: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
    backgroundColor: colors.dangerTint,
  },
}));
