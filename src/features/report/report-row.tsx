import type { ReactElement } from 'react';

import { getCountryName } from '../../domain/countries/countries';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import { formatStayDetails, getContextDate } from '../../domain/journey/format-journey';
import { formatStayDates } from '../../domain/stays/format-stay';
import { type Stay, countStayDays } from '../../domain/stays/stay';
import { formatCount } from '../../domain/text/format-quantity';
import { Flag } from '../../shared/components/flag';
import { ListRow } from '../../shared/components/list-row';
import { Text } from '../../shared/components/text';

export function ReportRow({ stay, today }: { stay: Stay; today: CalendarDate }): ReactElement {
  return (
    <ListRow
      leading={<Flag countryCode={stay.countryCode} />}
      title={getCountryName(stay.countryCode)}
      subtitle={`${formatStayDates(stay, today, getContextDate(null))}\n${formatStayDetails(stay)}`}
      trailing={
        <Text variant="numeric" color="textSecondary">
          {formatCount(countStayDays(stay, today), 'day')}
        </Text>
      }
    />
  );
}
