import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../application/today-store';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import type { StayCorrection } from '../../domain/stay-import/import-result';
import { findStayProblem } from '../../domain/stay-import/parse-stay-import';
import { formatCount, formatNumber } from '../../domain/text/format-quantity';
import { Button } from '../../shared/components/button';
import { DatePicker } from '../../shared/components/date-picker';
import { Text } from '../../shared/components/text';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { StackScreen } from '../../shared/layout/stack-screen';
import { useFeedback } from '../../shared/overlays/feedback';
import { PAGE_GUTTER, spacing } from '../../shared/theme/metrics';
import {
  type PreviewItem,
  SECTION_TITLES,
  type SectionName,
  getItemKey,
  groupPreviewRows,
  listPreviewItems,
} from './preview-items';
import { AdditionRow, DATE_FIELD_LABELS, ErrorRow, IgnoredRow, StayRow } from './preview-rows';
import { PreviewSummary } from './preview-summary';
import type { PreviewState, StayImport } from './use-stay-import';

interface PreviewStepProps {
  state: PreviewState;
  stayImport: StayImport;
}

export function PreviewStep({ state, stayImport }: PreviewStepProps): ReactElement {
  const { source, answer, preview } = state;
  const { plan } = preview;
  const today = useToday();
  const { showError } = useFeedback();
  const [expandedNames, setExpandedNames] = useState<SectionName[]>([]);
  const [pendingCorrection, setPendingCorrection] = useState<StayCorrection | null>(null);
  const sections = useMemo(() => groupPreviewRows(plan), [plan]);
  const items = useMemo(() => listPreviewItems(sections, expandedNames), [sections, expandedNames]);
  const commit = useAsyncAction(() => stayImport.commitImport(state));
  const correct = useAsyncAction((corrections: StayCorrection[]) => stayImport.applyCorrections(state, corrections));

  function confirmDate({ stay, field }: StayCorrection, date: CalendarDate): void {
    const correctedStay = { ...stay, [field]: date };
    const problem = findStayProblem(correctedStay, today);
    if (problem) showError('That date doesn’t fit', problem);
    else void correct.run([{ stay: correctedStay, field }]);
  }

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <Text role="heading" variant="section" style={styles.title}>
              {SECTION_TITLES[item.sectionName]}
            </Text>
            <Text variant="numeric" color="textTertiary">
              {formatNumber(item.rowCount)}
            </Text>
          </View>
        );
      case 'addition':
        return <AdditionRow addition={item.addition} today={today} onCorrect={setPendingCorrection} />;
      case 'duplicate':
        return <StayRow stay={item.stay} today={today} />;
      case 'error':
        return <ErrorRow error={item.error} onCorrect={setPendingCorrection} />;
      case 'ignored':
        return <IgnoredRow line={item.line} />;
      case 'expander':
        return (
          <Button
            label={`Show all ${formatNumber(item.rowCount)}`}
            variant="neutral"
            onPress={() => setExpandedNames([...expandedNames, item.sectionName])}
          />
        );
    }
  }

  const footer =
    plan.additions.length > 0 ? (
      <Button
        label={`Import ${formatCount(plan.additions.length, 'stay')}`}
        isBusy={commit.isRunning}
        isDisabled={correct.isRunning}
        onPress={commit.run}
      />
    ) : (
      <Button label="Start again" variant="secondary" onPress={stayImport.restart} />
    );

  return (
    <StackScreen
      title="Preview"
      action={{ label: 'Cancel', isDisabled: commit.isRunning, onPress: stayImport.restart }}
      isScrollable={false}
      footer={footer}
    >
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <PreviewSummary
            sourceName={source.name}
            plan={plan}
            chosenDateOrder={answer?.dateOrder}
            onChangeDateOrder={() => answer && stayImport.askDateOrder(source, answer.example)}
            onCorrect={correct.run}
          />
        }
      />
      {pendingCorrection && (
        <DatePicker
          title={DATE_FIELD_LABELS[pendingCorrection.field]}
          today={today}
          initialDate={pendingCorrection.stay[pendingCorrection.field] ?? today}
          onConfirm={(date) => confirmDate(pendingCorrection, date)}
          onClose={() => setPendingCorrection(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: PAGE_GUTTER, paddingBottom: spacing.xxl },
  heading: {
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
