import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { CalendarDate } from '../../domain/dates/calendar-date';
import { formatStayDayCount } from '../../domain/journey/format-journey';
import { type Period, getPeriodRange } from '../../domain/journey/period';
import { formatStayDates } from '../../domain/stays/format-stay';
import { STAY_TYPE_LABELS, type Stay, isPlannedStay } from '../../domain/stays/stay';
import { Badge } from '../../shared/components/badge';
import { ListRow } from '../../shared/components/list-row';
import { Text } from '../../shared/components/text';

interface CountryStayRowProps {
  stay: Stay;
  period: Period;
  today: CalendarDate;
}

export function CountryStayRow({ stay, period, today }: CountryStayRowProps): ReactElement {
  return (
    <ListRow
      title={formatStayDates(stay, today, getPeriodRange(period).endDate)}
      subtitle={[STAY_TYPE_LABELS[stay.stayType], stay.cities.join(', ')].filter(Boolean).join(' · ')}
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
      onPress={() => router.navigate({ pathname: '/stay/[id]', params: { id: stay.id } })}
    />
  );
}
