import type { ReactElement } from 'react';

import { formatDate, formatDateRange } from '../../domain/dates/format-date';
import type { DateOrderExample } from '../../domain/stay-import/choose-date-order';
import type { DateOrder } from '../../domain/stay-import/date-cell';
import type { StayDates } from '../../domain/stays/stay';
import { formatNumber } from '../../domain/text/format-quantity';
import { Card, ListCard } from '../../shared/components/card';
import { ListRow } from '../../shared/components/list-row';
import { Text } from '../../shared/components/text';
import { SourceText } from './source-text';

const CHOICES: readonly { dateOrder: DateOrder; label: string }[] = [
  { dateOrder: 'day-first', label: 'Day first' },
  { dateOrder: 'month-first', label: 'Month first' },
];

interface DateOrderStepProps {
  example: DateOrderExample;
  onChoose: (dateOrder: DateOrder) => void;
}

function formatReading({ entryDate, exitDate }: StayDates): string {
  return exitDate === null ? formatDate(entryDate) : formatDateRange(entryDate, exitDate);
}

export function DateOrderStep({ example: { row, readings }, onChoose }: DateOrderStepProps): ReactElement {
  return (
    <>
      <Card isFeatured>
        <Text role="heading" variant="headline">
          Which dates are right?
        </Text>
        <Text color="textSecondary">
          Line {formatNumber(row.lineNumber)} can be read two ways. Your answer applies to every row.
        </Text>
        <SourceText text={row.text} />
      </Card>
      <ListCard>
        {CHOICES.map(({ dateOrder, label }) => (
          <ListRow
            key={dateOrder}
            icon="calendar"
            title={formatReading(readings[dateOrder])}
            subtitle={label}
            onPress={() => onChoose(dateOrder)}
          />
        ))}
      </ListCard>
    </>
  );
}
