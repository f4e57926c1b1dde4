import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import { parsePeriod } from '../../domain/journey/period';
import {
  type ReportFilter,
  getInitialRange,
  isRangeReversed,
  selectReportStays,
} from '../../domain/report/report-filter';
import type { Stay } from '../../domain/stays/stay';
import { formatCount } from '../../domain/text/format-quantity';
import { CardList, buildCardListSection } from '../../shared/components/card-list';
import { EmptyState } from '../../shared/components/empty-state';
import { IconCircle } from '../../shared/components/icon';
import { Notice } from '../../shared/components/notice';
import { Section } from '../../shared/components/section';
import { Text } from '../../shared/components/text';
import { StackScreen } from '../../shared/layout/stack-screen';
import { spacing } from '../../shared/theme/metrics';
import { ReportActions } from './report-actions';
import { ReportFilterFields } from './report-filter-fields';
import { ReportRow } from './report-row';

export function ReportScreen(): ReactElement {
  const { year } = useLocalSearchParams<{ year?: string }>();
  const allStays = useJournal((journal) => journal.stays);
  const today = useToday();
  const insets = useSafeAreaInsets();
  const [filter, setFilter] = useState<ReportFilter>({ range: getInitialRange(parsePeriod(year)), countryCodes: [] });
  const stays = useMemo(() => selectReportStays(allStays, filter, today), [allStays, filter, today]);
  const hasStays = stays.length > 0;

  const header = (
    <View style={styles.header}>
      <ReportFilterFields filter={filter} onChange={setFilter} />
      {hasStays && <ReportSummary stays={stays} />}
      {!hasStays && !isRangeReversed(filter.range) && (
        <EmptyState
          illustration={<IconCircle name="table" size={64} />}
          title="No stays to report"
          message="Choose other dates or countries. Planned stays are left out until they begin."
        />
      )}
    </View>
  );
  const section = buildCardListSection('stays', stays, (stay) => <ReportRow stay={stay} today={today} />, header);
  return (
    <StackScreen title="Travel history" isScrollable={false} footer={hasStays && <ReportActions stays={stays} />}>
      <CardList sections={[section]} bottomInset={hasStays ? 0 : insets.bottom} />
    </StackScreen>
  );
}

function ReportSummary({ stays }: { stays: readonly Stay[] }): ReactElement {
  const countryCount = new Set(stays.map((stay) => stay.countryCode)).size;
  return (
    <>
      <Notice
        tone="warning"
        icon="eye"
        title="Not encrypted, and not a backup"
        message="Anyone who gets this report can read it. It holds no notes or documents."
      />
      <Section title={`${formatCount(stays.length, 'stay')} in ${formatCount(countryCount, 'country', 'countries')}`}>
        <Text variant="caption" color="textTertiary">
          Each stay keeps its full dates and days, even outside the range. Planned stays are left out.
        </Text>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, gap: spacing.md },
});
