import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../application/today-store';
import { getCountryName } from '../../domain/countries/countries';
import { type PlannedStay, type PlannedStayNote, getPlannedStayNotes } from '../../domain/planner/planned-stays';
import { formatStaySummary } from '../../domain/planner/stay-wording';
import { Badge } from '../../shared/components/badge';
import { Flag } from '../../shared/components/flag';
import { ListRow } from '../../shared/components/list-row';
import { Text } from '../../shared/components/text';
import { getStayRoute } from '../../shared/layout/stay-route';
import type { ColorRole } from '../../shared/theme/colors';
import { spacing } from '../../shared/theme/metrics';
import { usePassportProblem } from './use-passport-problem';

const FLAG_WIDTH = 27;

const STATUS_BADGES = {
  fits: { label: 'Fits', tone: 'primary' },
  goes_over: { label: 'Goes over', tone: 'danger' },
} as const;

const NOTE_COLORS: Record<PlannedStayNote['kind'], ColorRole> = {
  fits: 'textSecondary',
  breaks_later_stay: 'warningText',
  goes_over: 'danger',
};

export function PlannedStayRow({ plannedStay }: { plannedStay: PlannedStay }): ReactElement {
  const { stay, status } = plannedStay;
  const today = useToday();
  const passportProblem = usePassportProblem(stay);
  const notes = useMemo(() => getPlannedStayNotes(plannedStay, today), [plannedStay, today]);
  return (
    <View>
      <ListRow
        leading={<Flag countryCode={stay.countryCode} width={FLAG_WIDTH} />}
        title={getCountryName(stay.countryCode)}
        subtitle={formatStaySummary(stay, today)}
        trailing={status && <Badge {...STATUS_BADGES[status]} />}
        hasChevron={status === null}
        onPress={() => router.push(getStayRoute(stay.id))}
      />
      {(notes.length > 0 || passportProblem) && (
        <View style={styles.notes}>
          {notes.map(({ kind, text }, index) => (
            <Text key={index} variant="caption" color={NOTE_COLORS[kind]}>
              {text}
            </Text>
          ))}
          {passportProblem && (
            <Text variant="caption" color="warningText">
              Check your passport: it may not be accepted for this trip.
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { marginTop: -spacing.xs, paddingBottom: spacing.md, paddingLeft: FLAG_WIDTH + spacing.md, gap: spacing.xs },
});
