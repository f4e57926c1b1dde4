import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import { formatDate } from '../../domain/dates/format-date';
import type { PassportProblem } from '../../domain/planner/passport-check';
import { type VerdictMessage, getVerdictMessages } from '../../domain/planner/verdict-message';
import type { Stay } from '../../domain/stays/stay';
import { Disclaimer } from '../../shared/components/disclaimer';
import { Notice } from '../../shared/components/notice';
import type { Tone } from '../../shared/theme/colors';
import { spacing } from '../../shared/theme/metrics';
import { useEnabledRules } from './use-enabled-rules';
import { usePassportProblem } from './use-passport-problem';

const VERDICT_TONES: Record<VerdictMessage['kind'], Tone> = {
  fits: 'primary',
  breaks_later_stay: 'danger',
  goes_over: 'danger',
};

interface StayVerdictsProps {
  /** A valid draft. It replaces the stored stay of the same id. */
  stay: Stay;
}

export function StayVerdicts({ stay }: StayVerdictsProps): ReactElement | null {
  const stays = useJournal((journal) => journal.stays);
  const enabledRules = useEnabledRules();
  const today = useToday();
  const passportProblem = usePassportProblem(stay);
  const verdicts = useMemo(
    () => getVerdictMessages(enabledRules, stays, stay, today),
    [enabledRules, stays, stay, today],
  );

  if (verdicts.length === 0) return null;
  return (
    <View style={styles.list}>
      {verdicts.map(({ ruleId, kind, title, message }) => (
        <Notice key={ruleId} tone={VERDICT_TONES[kind]} title={title} message={message} />
      ))}
      {passportProblem && (
        <Notice tone="warning" icon="wallet" title="Check your passport" message={describeProblem(passportProblem)} />
      )}
      <Disclaimer />
    </View>
  );
}

function describeProblem(problem: PassportProblem): string {
  const { title } = problem.passport;
  return problem.kind === 'expires_too_early'
    ? `“${title}” is valid until ${formatDate(problem.expiryDate)}. Schengen visitors need 3 months’ validity after leaving: until ${formatDate(problem.requiredExpiryDate)} for this trip.`
    : `“${title}” was issued on ${formatDate(problem.issueDate)}. Schengen visitors need a passport that is under 10 years old on entry.`;
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
