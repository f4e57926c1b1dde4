import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import {
  type CountryCode,
  getCountryName,
  getCountryNameInSentence,
  isCountryCode,
} from '../../domain/countries/countries';
import { formatPeriod } from '../../domain/journey/format-journey';
import { type Period, clipStay, getPeriodRange, parsePeriod } from '../../domain/journey/period';
import { type JourneySummary, summarizeJourney } from '../../domain/journey/summarize-journey';
import { pluralize } from '../../domain/text/format-quantity';
import { Button } from '../../shared/components/button';
import { Card } from '../../shared/components/card';
import { CardList, buildCardListSection } from '../../shared/components/card-list';
import { EmptyState } from '../../shared/components/empty-state';
import { Flag } from '../../shared/components/flag';
import { StatisticsRow } from '../../shared/components/statistics-row';
import { Text } from '../../shared/components/text';
import { StackScreen } from '../../shared/layout/stack-screen';
import { spacing } from '../../shared/theme/metrics';
import { CountryStayRow } from './country-stay-row';

export function CountryScreen(): ReactElement {
  const { code: countryCode, year } = useLocalSearchParams<{ code: string; year?: string }>();
  const period = parsePeriod(year);
  const allStays = useJournal((journal) => journal.stays);
  const today = useToday();
  const insets = useSafeAreaInsets();
  const stays = useMemo(() => {
    const range = getPeriodRange(period);
    return allStays.filter((stay) => stay.countryCode === countryCode && clipStay(stay, range, today));
  }, [allStays, countryCode, period, today]);
  const summary = useMemo(() => summarizeJourney(stays, period, today), [stays, period, today]);

  if (!isCountryCode(countryCode)) return <Redirect href="/journey" />;

  const openEditor = (): void => router.navigate({ pathname: '/stay/new', params: { countryCode } });
  if (stays.length === 0) {
    return (
      <StackScreen title="Stays">
        <EmptyState
          illustration={<Flag countryCode={countryCode} width={72} />}
          title={period === null ? 'No stays' : `No stays in ${period}`}
          message={`Stays you log in ${getCountryNameInSentence(countryCode)} appear here.`}
        >
          <Button label="Add a stay" icon="add" onPress={openEditor} />
        </EmptyState>
      </StackScreen>
    );
  }

  const section = buildCardListSection(
    'stays',
    stays.toReversed(),
    (stay) => <CountryStayRow stay={stay} period={period} today={today} />,
    <CountryOverview countryCode={countryCode} period={period} summary={summary} />,
  );
  return (
    <StackScreen title="Stays" action={{ label: 'Add', onPress: openEditor }} isScrollable={false}>
      <CardList sections={[section]} bottomInset={insets.bottom} />
    </StackScreen>
  );
}

interface CountryOverviewProps {
  countryCode: CountryCode;
  period: Period;
  summary: JourneySummary;
}

function CountryOverview({ countryCode, period, summary }: CountryOverviewProps): ReactElement {
  const { loggedDayCount, visitCount } = summary;
  return (
    <Card isFeatured style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="label" color="primary">
            {formatPeriod(period)}
          </Text>
          <Text role="heading" variant="headline">
            {getCountryName(countryCode)}
          </Text>
        </View>
        <Flag countryCode={countryCode} width={54} />
      </View>
      <StatisticsRow
        statistics={[
          { value: loggedDayCount, label: `${pluralize(loggedDayCount, 'day')} logged` },
          { value: visitCount, label: pluralize(visitCount, 'visit') },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg, gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
});
