import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import { getCountryName, getCountryNameInSentence } from '../../domain/countries/countries';
import { type CalendarDate, countDays } from '../../domain/dates/calendar-date';
import { formatShortDate } from '../../domain/dates/format-date';
import { formatStayDates } from '../../domain/stays/format-stay';
import { type Stay, findCurrentStay, findLatestEndedStay } from '../../domain/stays/stay';
import { Button } from '../../shared/components/button';
import { Card } from '../../shared/components/card';
import { EmptyState } from '../../shared/components/empty-state';
import { Flag } from '../../shared/components/flag';
import { Stamp } from '../../shared/components/stamp';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { getStayRoute } from '../../shared/layout/stay-route';
import { spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { EndStayButton } from './end-stay-button';

function openNewStay(): void {
  router.push('/stay/new');
}

export function CurrentStayCard(): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const stays = useJournal((journal) => journal.stays);
  const currentStay = findCurrentStay(stays, today);

  if (stays.length === 0) {
    return (
      <EmptyState
        illustration={<Stamp topText="DAY" centerText="1" bottomText="· · ·" />}
        title="Where are you today?"
        message="Your day counts start with one stay."
      >
        <Button label="Add your first stay" icon="add" onPress={openNewStay} />
      </EmptyState>
    );
  }

  return (
    <Card isFeatured style={styles.card}>
      {currentStay ? (
        <CurrentStaySummary stay={currentStay} today={today} />
      ) : (
        <NoStaySummary stays={stays} today={today} />
      )}
      <View style={styles.actions}>
        <Button label="Add stay" icon="add" onPress={openNewStay} style={styles.action} />
        {currentStay && currentStay.exitDate !== today && <EndStayButton stay={currentStay} style={styles.action} />}
      </View>
    </Card>
  );
}

function CurrentStaySummary({ stay, today }: { stay: Stay; today: CalendarDate }): ReactElement {
  const styles = useStyles();
  const countryName = getCountryName(stay.countryCode);
  const dayNumber = countDays(stay.entryDate, today);
  const dates = stay.exitDate === today ? 'Last day today' : formatStayDates(stay, today);
  return (
    <Touchable onPress={() => router.push(getStayRoute(stay.id))} style={styles.summary}>
      <View style={styles.summaryText}>
        <Text variant="label" color="textTertiary">
          Current stay
        </Text>
        <View style={styles.country}>
          <Flag countryCode={stay.countryCode} />
          <Text variant="headline" style={styles.countryName}>
            {countryName}
          </Text>
        </View>
        <Text variant="caption" color="textTertiary" numberOfLines={3}>
          {[dates, stay.cities.join(', ')].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Stamp
        key={stay.id}
        topText="DAY"
        centerText={String(dayNumber)}
        bottomText={stay.countryCode}
        size={84}
        accessibilityLabel={`Day ${dayNumber}`}
      />
    </Touchable>
  );
}

function NoStaySummary({ stays, today }: { stays: readonly Stay[]; today: CalendarDate }): ReactElement {
  const styles = useStyles();
  const lastStay = findLatestEndedStay(stays, today);
  return (
    <View style={styles.summaryText}>
      <Text variant="label" color="textTertiary">
        No current stay
      </Text>
      <Text role="heading" variant="headline">
        Where are you today?
      </Text>
      {lastStay?.exitDate && (
        <Text variant="caption" color="textTertiary">
          You left {getCountryNameInSentence(lastStay.countryCode)} on {formatShortDate(lastStay.exitDate, today)}.
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summaryText: { flexGrow: 1, flexShrink: 1, gap: 6 },

  country: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  countryName: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
