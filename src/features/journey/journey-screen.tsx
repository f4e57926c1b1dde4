import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import { getYear } from '../../domain/dates/calendar-date';
import { findGaps } from '../../domain/journey/find-gaps';
import { type Period, listStayYears } from '../../domain/journey/period';
import { summarizeJourney } from '../../domain/journey/summarize-journey';
import { isPlannedStay } from '../../domain/stays/stay';
import { IconButton } from '../../shared/components/button';
import { CardList, buildCardListSection } from '../../shared/components/card-list';
import { Section } from '../../shared/components/section';
import { Text } from '../../shared/components/text';
import { TabScreen } from '../../shared/layout/tab-screen';
import { CountryTotalRow } from './country-total-row';
import { GapRow } from './gap-row';
import { NoElapsedDaysState, NoStaysState } from './journey-empty-state';
import { JourneyOverview } from './journey-overview';
import { PeriodSelector } from './period-selector';

const GAPS_HEADER = (
  <Section title="Days not logged">
    <Text variant="caption" color="textTertiary">
      A missing stay can make a counter too low. Tap a gap to log where you were.
    </Text>
  </Section>
);

export function JourneyScreen(): ReactElement {
  const stays = useJournal((journal) => journal.stays);
  const today = useToday();
  const [selectedPeriod, setSelectedPeriod] = useState<Period>(null);
  const years = useMemo(() => listStayYears(stays, today), [stays, today]);
  // The selected year disappears when its last stay is deleted.
  const period = years.find((year) => year === selectedPeriod) ?? null;
  const summary = useMemo(() => summarizeJourney(stays, period, today), [stays, period, today]);
  const gaps = useMemo(() => findGaps(stays, period, today), [stays, period, today]);

  const [firstStay] = stays;
  if (!firstStay) {
    return (
      <TabScreen label="No stays yet" title="Journey">
        <NoStaysState />
      </TabScreen>
    );
  }

  const maxDayCount = summary.countryTotals[0]?.dayCount ?? 0;
  const sections = [
    buildCardListSection(
      'countries',
      summary.countryTotals,
      (total) => <CountryTotalRow total={total} maxDayCount={maxDayCount} period={period} />,
      maxDayCount > 0 ? <JourneyOverview summary={summary} /> : <NoElapsedDaysState period={period} />,
    ),
    buildCardListSection(
      'gaps',
      gaps,
      (gap) => <GapRow gap={gap} period={period} />,
      gaps.length > 0 ? GAPS_HEADER : undefined,
    ),
  ];
  return (
    <TabScreen
      label={`${isPlannedStay(firstStay, today) ? 'From' : 'Since'} ${getYear(firstStay.entryDate)}`}
      title="Journey"
      action={
        <IconButton
          icon="share"
          label="Travel history report"
          onPress={() => router.navigate({ pathname: '/report', params: period === null ? {} : { year: period } })}
        />
      }
      isScrollable={false}
    >
      <PeriodSelector years={years} period={period} onChange={setSelectedPeriod} />
      {/* A new period starts at the top of its list. */}
      <CardList key={period} sections={sections} />
    </TabScreen>
  );
}
