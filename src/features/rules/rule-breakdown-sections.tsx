import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useToday } from '../../application/today-store';
import { getCountryName, getCountryNameInSentence } from '../../domain/countries/countries';
import { type DateRange, countDays } from '../../domain/dates/calendar-date';
import { formatDate, formatDateRange } from '../../domain/dates/format-date';
import type { BreakdownStay, RuleBreakdown } from '../../domain/rules/rule-breakdown';
import { formatStayDates } from '../../domain/stays/format-stay';
import type { Stay } from '../../domain/stays/stay';
import { formatCount } from '../../domain/text/format-quantity';
import { Badge } from '../../shared/components/badge';
import { Card, ListCard } from '../../shared/components/card';
import { Flag } from '../../shared/components/flag';
import { ListRow } from '../../shared/components/list-row';
import { Notice } from '../../shared/components/notice';
import { Section } from '../../shared/components/section';
import { Text } from '../../shared/components/text';
import { getStayRoute } from '../../shared/layout/stay-route';
import { DayGrid } from './day-grid';
import { PagedListCard } from './paged-list-card';
import { WeightedYears } from './weighted-years';

export function PermitQuestion({ stay }: { stay: Stay }): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="wallet"
      title={`Do you have a permit from ${getCountryNameInSentence(stay.countryCode)}?`}
      message={`Days under a residence permit or long-stay visa don’t count. If you have one, mark it on the stay that starts on ${formatDate(stay.entryDate)}.`}
      actions={[{ label: 'Open the stay', onPress: () => router.push(getStayRoute(stay.id)) }]}
    />
  );
}

export function WindowCard({ breakdown, isWhatIf }: { breakdown: RuleBreakdown; isWhatIf: boolean }): ReactElement {
  const { windowLabel, chart, chartCaption } = breakdown;
  return (
    <Card>
      <Text role="heading" variant="label" color="textTertiary">
        {windowLabel}
      </Text>
      {chart.kind === 'weighted_years' && <WeightedYears {...chart} />}
      {chart.kind === 'day_grid' && chart.days.length > 0 && (
        <DayGrid {...chart} referenceLabel={isWhatIf ? 'What-if date' : 'Today'} />
      )}
      <Text variant="caption" color="textTertiary">
        {chartCaption}
      </Text>
    </Card>
  );
}

export function CountedStays({ breakdown: { stays, notes } }: { breakdown: RuleBreakdown }): ReactElement {
  return (
    <Section title="Stays in this count" variant="label">
      {stays.length > 0 ? (
        <PagedListCard items={stays} renderItem={(row) => <StayRow key={row.stay.id} {...row} />} />
      ) : (
        <ListCard>
          <ListRow
            icon="add"
            title="Add a stay"
            subtitle="None of your stays count here"
            onPress={() => router.push('/stay/new')}
          />
        </ListCard>
      )}
      {notes.map((note) => (
        <Text key={note} variant="caption" color="textTertiary">
          {note}
        </Text>
      ))}
    </Section>
  );
}

function StayRow({ stay, dayCount, isExcluded }: BreakdownStay): ReactElement {
  const dates = formatStayDates(stay, useToday());
  const days = formatCount(dayCount, 'day');
  return (
    <ListRow
      leading={<Flag countryCode={stay.countryCode} />}
      title={getCountryName(stay.countryCode)}
      subtitle={dates}
      trailing={
        isExcluded ? (
          <Badge label={`Permit · ${days}`} tone="neutral" />
        ) : (
          <Text variant="numeric" color="textSecondary">
            {days}
          </Text>
        )
      }
      hasChevron={false}
      onPress={() => router.push(getStayRoute(stay.id))}
    />
  );
}

interface OverstaysProps {
  overstays: readonly DateRange[];
  /** The countries of the ongoing stays, which the list ends today. Empty when there is none. */
  ongoingCountries: string;
}

export function Overstays({ overstays, ongoingCountries }: OverstaysProps): ReactElement {
  const today = useToday();
  return (
    <Section title="Days over the limit" variant="label">
      <PagedListCard
        items={overstays}
        renderItem={({ startDate, endDate }) => (
          <ListRow
            key={startDate}
            title={formatDateRange(startDate, endDate)}
            subtitle={endDate > today ? 'If your stays go as planned' : undefined}
            trailing={<Badge label={formatCount(countDays(startDate, endDate), 'day')} tone="danger" />}
          />
        )}
      />
      {ongoingCountries !== '' && (
        <Text variant="caption" color="textTertiary">{`Counted as if you leave ${ongoingCountries} today.`}</Text>
      )}
    </Section>
  );
}
