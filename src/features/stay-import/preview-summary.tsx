import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DATE_ORDER_LABELS } from '../../domain/stay-import/choose-date-order';
import type { DateOrder } from '../../domain/stay-import/date-cell';
import type { StayCorrection } from '../../domain/stay-import/import-result';
import type { ImportPlan, StayAddition } from '../../domain/stay-import/plan-stay-import';
import { formatCount, pluralize } from '../../domain/text/format-quantity';
import { Button } from '../../shared/components/button';
import { Card, Divider } from '../../shared/components/card';
import { Notice } from '../../shared/components/notice';
import { StatisticsRow } from '../../shared/components/statistics-row';
import { Text } from '../../shared/components/text';
import { spacing } from '../../shared/theme/metrics';

interface PreviewSummaryProps {
  sourceName: string;
  plan: ImportPlan;
  chosenDateOrder: DateOrder | undefined;
  onChangeDateOrder: () => void;
  onCorrect: (corrections: StayCorrection[]) => void;
}

function describeEmptyPlan({ duplicates, errors }: ImportPlan): string {
  if (errors.length > 0) return 'Correct the lines below, then try again.';
  return `${pluralize(duplicates.length, 'This stay is', 'These stays are')} already in your journal.`;
}

function endAtNextEntry({ stay, nextStay }: StayAddition): StayCorrection {
  return { stay: { ...stay, exitDate: nextStay?.entryDate ?? null }, field: 'exitDate' };
}

export function PreviewSummary({
  sourceName,
  plan,
  chosenDateOrder,
  onChangeDateOrder,
  onCorrect,
}: PreviewSummaryProps): ReactElement {
  const { additions, duplicates, errors } = plan;
  const openEnded = additions.filter(({ nextStay }) => nextStay);
  const overlapCount = additions.filter(({ overlappingStay, nextStay }) => overlappingStay ?? nextStay).length;
  return (
    <View style={styles.summary}>
      <Card isFeatured>
        <Text variant="label" color="primary" numberOfLines={1}>
          {sourceName}
        </Text>
        <Text role="heading" variant="headline">
          {additions.length > 0 ? `${formatCount(additions.length, 'stay')} to add` : 'Nothing to add'}
        </Text>
        <Text color="textSecondary">
          {additions.length > 0 ? 'Nothing already in your journal changes.' : describeEmptyPlan(plan)}
        </Text>
        <View style={styles.statistics}>
          <Divider />
          <StatisticsRow
            statistics={[
              { value: overlapCount, label: pluralize(overlapCount, 'overlap') },
              { value: duplicates.length, label: pluralize(duplicates.length, 'duplicate') },
              { value: errors.length, label: 'not read' },
            ]}
          />
        </View>
      </Card>
      {chosenDateOrder && (
        <Notice
          icon="calendar"
          message={`Dates are read ${DATE_ORDER_LABELS[chosenDateOrder]}.`}
          actions={[{ label: 'Change', onPress: onChangeDateOrder }]}
        />
      )}
      {openEnded.length > 0 && (
        <>
          <Notice
            tone="warning"
            title={`${formatCount(openEnded.length, 'stay')} would run until today`}
            message="With no exit date, a stay runs across your later ones and makes your day counts too high."
          />
          <Button
            label={`End ${pluralize(openEnded.length, 'it', 'each')} when the next stay begins`}
            variant="secondary"
            onPress={() => onCorrect(openEnded.map(endAtNextEntry))}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.lg, gap: 14 },
  statistics: { marginTop: spacing.sm, gap: spacing.md },
});
