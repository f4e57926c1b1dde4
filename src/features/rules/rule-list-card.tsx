import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../application/today-store';
import type { RuleInstance } from '../../domain/rules/rule-instance';
import type { RuleStatus } from '../../domain/rules/rule-status';
import { getRuleTemplate } from '../../domain/rules/rule-templates';
import { Button } from '../../shared/components/button';
import { Card, Divider } from '../../shared/components/card';
import { Icon } from '../../shared/components/icon';
import { Switch } from '../../shared/components/switch';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { TONE_COLORS, type Tone } from '../../shared/theme/colors';
import { radius, spacing } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/theme';
import { ParameterRow } from './parameter-row';
import { ReferenceLink } from './reference-link';
import { useRuleCounter } from './use-rule-counter';
import { useSaveRule } from './use-save-rule';

const STATUS_TONES: Record<RuleStatus, Tone> = { green: 'primary', amber: 'warning', red: 'danger' };

/** One rule on the Rules tab. Its counter is evaluated only while it is enabled. */
export function RuleListCard({ rule }: { rule: RuleInstance }): ReactElement {
  const today = useToday();
  const saveRule = useSaveRule();
  const template = getRuleTemplate(rule);
  const title = template.getTitle(rule);
  const parameterChoice = template.getParameterChoice?.(rule, today);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.fill}>
          {title}
        </Text>
        <Switch label={title} isOn={rule.enabled} onChange={(enabled) => saveRule({ ...rule, enabled })} />
      </View>
      <Text color="textSecondary">{template.getDescription(rule)}</Text>
      {rule.enabled && <CounterLink rule={rule} title={title} />}
      {parameterChoice && (
        <View>
          <ParameterRow rule={rule} choice={parameterChoice} />
          <Divider />
        </View>
      )}
      <ReferenceLink rule={rule} />
      {!template.builtInParams && (
        <Button
          variant="link"
          icon="edit"
          label="Edit limit"
          onPress={() => router.push(`/day-limit/${encodeURIComponent(rule.id)}`)}
          style={styles.link}
        />
      )}
    </Card>
  );
}

function CounterLink({ rule, title }: { rule: RuleInstance; title: string }): ReactElement {
  const { colors } = useTheme();
  const { status, summary, advice, warning } = useRuleCounter(rule);
  const { foreground, background } = TONE_COLORS[STATUS_TONES[status]];
  return (
    <Touchable
      aria-label={[`${title}: ${summary}`, advice, warning].filter(Boolean).join(', ')}
      onPress={() => router.push(`/rule/${encodeURIComponent(rule.id)}`)}
      style={[styles.counter, { backgroundColor: colors[background] }]}
    >
      <View style={styles.fill}>
        <Text color={foreground}>
          <Text variant="bodyStrong" color={foreground}>
            {summary}
          </Text>
          {advice && ` · ${advice}`}
        </Text>
        {warning && (
          <Text variant="captionStrong" color="danger">
            {warning}
          </Text>
        )}
      </View>
      <Icon name="chevronRight" size={18} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.xs, gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  counter: {
    minHeight: 50,
    marginTop: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
  },
  link: { alignSelf: 'flex-start' },
});
