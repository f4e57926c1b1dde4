import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { CalendarDate } from '../../domain/dates/calendar-date';
import { formatStayDayCount, formatStayDetails, getContextDate } from '../../domain/journey/format-journey';
import type { Period } from '../../domain/journey/period';
import { formatStayDates } from '../../domain/stays/format-stay';
import { type Stay, isPlannedStay } from '../../domain/stays/stay';
import { Badge } from '../../shared/components/badge';
import { ListRow } from '../../shared/components/list-row';
import { Text } from '../../shared/components/text';
import { getStayRoute } from '../../shared/layout/stay-route';

interface CountryStayRowProps {
  stay: Stay;
  period: Period;
  today: CalendarDate;
}

export function CountryStayRow({ stay, period, today }: CountryStayRowProps): ReactElement {
  return (
    <ListRow
      title={formatStayDates(stay, today, getContextDate(period))}
      subtitle={formatStayDetails(stay)}
      trailing={
        isPlannedStay(stay, today) ? (
          <Badge tone="neutral" label="Planned" />
        ) : (
          <Text variant="numeric" color="textSecondary">
            {formatStayDayCount(stay, period, today)}
          </Text>
        )
      }
      hasChevron={false}
      onPress={() => router.navigate(getStayRoute(stay.id))}
    />
  );
}
