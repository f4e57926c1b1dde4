import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { countDays } from '../../domain/dates/calendar-date';
import { formatDateRange } from '../../domain/dates/format-date';
import type { Gap } from '../../domain/journey/find-gaps';
import { formatGapCountries, getContextDate } from '../../domain/journey/format-journey';
import type { Period } from '../../domain/journey/period';
import { formatCount } from '../../domain/text/format-quantity';
import { Badge } from '../../shared/components/badge';
import { ListRow } from '../../shared/components/list-row';

export function GapRow({ gap, period }: { gap: Gap; period: Period }): ReactElement {
  const { startDate, endDate } = gap;
  return (
    <ListRow
      title={formatDateRange(startDate, endDate, getContextDate(period))}
      subtitle={formatGapCountries(gap)}
      trailing={<Badge tone="warning" label={formatCount(countDays(startDate, endDate), 'day')} />}
      onPress={() => router.navigate({ pathname: '/stay/new', params: { entryDate: startDate, exitDate: endDate } })}
    />
  );
}
