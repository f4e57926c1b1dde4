import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import { type Stay, findCurrentStay, getRecentCountryCodes } from '../../domain/stays/stay';
import { type TimelineYear, groupStaysByYear } from '../../domain/stays/timeline';
import { formatCount } from '../../domain/text/format-quantity';
import { Button, IconButton } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconCircle } from '../../shared/components/icon';
import { Stamp } from '../../shared/components/stamp';
import { TabScreen } from '../../shared/layout/tab-screen';
import { PAGE_GUTTER, spacing } from '../../shared/theme/metrics';
import { NO_FILTER, TimelineFilters } from './timeline-filters';
import { TimelineRow } from './timeline-row';
import { YearHeading } from './year-heading';

/** A year's heading when `stay` is null, otherwise one of its rows. */
interface TimelineItem {
  group: TimelineYear;
  stay: Stay | null;
}

export function TimelineScreen(): ReactElement {
  const today = useToday();
  const stays = useJournal((journal) => journal.stays);
  const [filter, setFilter] = useState(NO_FILTER);
  const countryCodes = useMemo(() => getRecentCountryCodes(stays), [stays]);
  const groups = useMemo(() => groupStaysByYear(stays, today, filter.countryCode), [stays, today, filter.countryCode]);
  const items = useMemo(() => buildItems(groups, filter.year), [groups, filter.year]);
  const currentStay = useMemo(() => findCurrentStay(stays, today), [stays, today]);

  const addButton = <IconButton icon="add" label="Add stay" onPress={() => router.push('/stay/new')} />;
  if (stays.length === 0) {
    return (
      <TabScreen label="No stays yet" title="Timeline" action={addButton}>
        <EmptyState
          illustration={<Stamp topText="ENTRY" centerText="1" bottomText="· · ·" />}
          title="Your timeline starts here"
          message="Every stay you log appears here."
        >
          <Button label="Add your first stay" icon="add" onPress={() => router.push('/stay/new')} />
          <Button label="Import from a spreadsheet" variant="secondary" onPress={() => router.push('/import-stays')} />
        </EmptyState>
      </TabScreen>
    );
  }

  const label = `${formatCount(stays.length, 'stay')} · ${formatCount(countryCodes.length, 'country', 'countries')}`;
  return (
    <TabScreen label={label} title="Timeline" action={addButton} isScrollable={false}>
      <TimelineFilters
        filter={filter}
        countryCodes={countryCodes}
        years={groups.map(({ year }) => year)}
        onChange={setFilter}
      />
      {items.length === 0 ? (
        <ScrollView contentContainerStyle={styles.list}>
          <EmptyState
            illustration={<IconCircle name="search" size={64} />}
            title="No stays match"
            message="Try another country or year."
          >
            <Button label="Show all stays" variant="secondary" onPress={() => setFilter(NO_FILTER)} />
          </EmptyState>
        </ScrollView>
      ) : (
        <FlashList
          // A new filter starts at the top of its results.
          key={`${filter.countryCode}-${filter.year}`}
          data={items}
          keyExtractor={({ group, stay }) => `${group.year}-${stay?.id}`}
          getItemType={({ stay }) => (stay ? 'stay' : 'year')}
          // The default would keep a newly added stay above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item: { group, stay } }) =>
            stay ? (
              <TimelineRow
                stay={stay}
                year={group.year}
                today={today}
                isCurrent={stay === currentStay}
                isLast={stay === group.stays.at(-1)}
              />
            ) : (
              <YearHeading group={group} today={today} />
            )
          }
        />
      )}
    </TabScreen>
  );
}

function buildItems(groups: readonly TimelineYear[], year: number | null): TimelineItem[] {
  const items: TimelineItem[] = [];
  for (const group of groups) {
    if (year !== null && group.year !== year) continue;
    items.push({ group, stay: null });
    for (const stay of group.stays) items.push({ group, stay });
  }
  return items;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: PAGE_GUTTER, paddingBottom: spacing.xl },
});
