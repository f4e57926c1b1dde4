import { type ReactElement, useMemo, useState } from 'react';

import { useToday } from '../../application/today-store';
import type { ImportError, StayCorrection } from '../../domain/stay-import/import-result';
import type { ImportPlan, StayAddition } from '../../domain/stay-import/plan-stay-import';
import { formatNumber } from '../../domain/text/format-quantity';
import { Button } from '../../shared/components/button';
import { CardList, type CardListSection } from '../../shared/components/card-list';
import { Section } from '../../shared/components/section';
import { groupPreviewRows } from './group-preview-rows';
import { AdditionRow, ErrorRow, IgnoredRow, StayRow } from './preview-rows';

const COLLAPSED_ROW_COUNT = 5;

interface PreviewListProps {
  plan: ImportPlan;
  summary: ReactElement;
  onCorrect: (correction: StayCorrection) => void;
}

/** Lists every line of the import, starting with those that need attention. */
export function PreviewList({ plan, summary, onCorrect }: PreviewListProps): ReactElement {
  const today = useToday();
  const groups = useMemo(() => groupPreviewRows(plan), [plan]);
  const [expandedTitles, setExpandedTitles] = useState<string[]>([]);

  function buildSection<Row>(
    title: string,
    rows: readonly Row[],
    renderRow: (row: Row) => ReactElement,
  ): CardListSection {
    const isCollapsed = rows.length > COLLAPSED_ROW_COUNT + 1 && !expandedTitles.includes(title);
    const expander = (
      <Button
        label={`Show all ${formatNumber(rows.length)}`}
        variant="link"
        onPress={() => setExpandedTitles([...expandedTitles, title])}
      />
    );
    return {
      key: title,
      header: rows.length > 0 ? <Section title={title} /> : undefined,
      rowCount: isCollapsed ? COLLAPSED_ROW_COUNT + 1 : rows.length,
      renderRow: (index) => (isCollapsed && index === COLLAPSED_ROW_COUNT ? expander : renderRow(rows[index] as Row)),
    };
  }

  const renderAddition = (addition: StayAddition): ReactElement => (
    <AdditionRow addition={addition} today={today} onCorrect={onCorrect} />
  );
  const renderError = (error: ImportError): ReactElement => <ErrorRow error={error} onCorrect={onCorrect} />;

  return (
    <CardList
      sections={[
        { key: 'summary', header: summary, rowCount: 0, renderRow: () => summary },
        buildSection('No exit date', groups.openEnded, renderAddition),
        buildSection('Missing a date', groups.unmatched, renderError),
        buildSection('Can’t be read', groups.unreadable, renderError),
        buildSection('Dates you added', groups.corrected, renderAddition),
        buildSection('Overlapping, still added', groups.overlapping, renderAddition),
        buildSection('Ready to add', groups.ready, renderAddition),
        buildSection('Duplicates, skipped', plan.duplicates, (stay) => <StayRow stay={stay} today={today} />),
        buildSection('Headings and totals', plan.ignoredLines, (line) => <IgnoredRow line={line} />),
      ]}
    />
  );
}
