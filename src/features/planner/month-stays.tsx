import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getCountryName } from '../../domain/countries/countries';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import { formatMonthYear } from '../../domain/dates/format-date';
import { formatStaySummary } from '../../domain/planner/stay-wording';
import type { Stay } from '../../domain/stays/stay';
import { formatCount } from '../../domain/text/format-quantity';
import { ListCard } from '../../shared/components/card';
import { Flag } from '../../shared/components/flag';
import { ListRow } from '../../shared/components/list-row';
import { Section } from '../../shared/components/section';
import { getStayRoute } from '../../shared/layout/stay-route';

const MAX_ROW_COUNT = 6;

interface MonthStaysProps {
  monthStartDate: CalendarDate;
  stays: readonly Stay[];
  today: CalendarDate;
}

export function MonthStays({ monthStartDate, stays, today }: MonthStaysProps): ReactElement | null {
  if (stays.length === 0) return null;
  return (
    <Section title={`Stays in ${formatMonthYear(monthStartDate)}`} variant="label">
      <ListCard>
        {stays.slice(0, MAX_ROW_COUNT).map((stay) => (
          <ListRow
            key={stay.id}
            leading={<Flag countryCode={stay.countryCode} />}
            title={getCountryName(stay.countryCode)}
            subtitle={formatStaySummary(stay, today)}
            onPress={() => router.push(getStayRoute(stay.id))}
          />
        ))}
        {stays.length > MAX_ROW_COUNT && (
          <ListRow
            icon="timeline"
            title={formatCount(stays.length - MAX_ROW_COUNT, 'more stay')}
            subtitle="See them in the timeline"
            onPress={() => router.dismissTo('/timeline')}
          />
        )}
      </ListCard>
    </Section>
  );
}
