import type { ImportError, ImportedStay, SourceLine } from '../../domain/stay-import/import-result';
import type { ImportPlan, StayAddition } from '../../domain/stay-import/plan-stay-import';

export const SECTION_TITLES = {
  openEnded: 'No exit date',
  unmatched: 'Missing a date',
  unreadable: 'Can’t be read',
  corrected: 'Dates you added',
  overlapping: 'Overlapping',
  ready: 'Ready to add',
  duplicates: 'Duplicates, skipped',
  ignored: 'Headings and totals, skipped',
};

export type SectionName = keyof typeof SECTION_TITLES;

export type PreviewItem =
  | { type: 'heading'; sectionName: SectionName; rowCount: number }
  | { type: 'addition'; addition: StayAddition }
  | { type: 'duplicate'; stay: ImportedStay }
  | { type: 'error'; error: ImportError }
  | { type: 'ignored'; line: SourceLine }
  | { type: 'expander'; sectionName: SectionName; rowCount: number };

export type PreviewSections = Record<SectionName, PreviewItem[]>;

const COLLAPSED_ROW_COUNT = 5;

function getAdditionSectionName({ nextStay, correctedField, overlappingStay }: StayAddition): SectionName {
  if (nextStay) return 'openEnded';
  if (correctedField) return 'corrected';
  return overlappingStay ? 'overlapping' : 'ready';
}

/** Groups the rows of `plan`, with those that need attention first. */
export function groupPreviewRows({ additions, duplicates, errors, ignoredLines }: ImportPlan): PreviewSections {
  const sections: PreviewSections = {
    openEnded: [],
    unmatched: [],
    unreadable: [],
    corrected: [],
    overlapping: [],
    ready: [],
    duplicates: duplicates.map((stay) => ({ type: 'duplicate', stay })),
    ignored: ignoredLines.map((line) => ({ type: 'ignored', line })),
  };
  for (const error of errors) sections[error.correction ? 'unmatched' : 'unreadable'].push({ type: 'error', error });
  for (const addition of additions) sections[getAdditionSectionName(addition)].push({ type: 'addition', addition });
  return sections;
}

/** Flattens `sections`, showing only the first rows of a long section that is not in `expandedNames`. */
export function listPreviewItems(sections: PreviewSections, expandedNames: readonly SectionName[]): PreviewItem[] {
  return (Object.keys(sections) as SectionName[]).flatMap((sectionName): PreviewItem[] => {
    const rows = sections[sectionName];
    const rowCount = rows.length;
    if (rowCount === 0) return [];
    const heading: PreviewItem = { type: 'heading', sectionName, rowCount };
    if (rowCount <= COLLAPSED_ROW_COUNT + 1 || expandedNames.includes(sectionName)) return [heading, ...rows];
    return [heading, ...rows.slice(0, COLLAPSED_ROW_COUNT), { type: 'expander', sectionName, rowCount }];
  });
}

export function getItemKey(item: PreviewItem): string {
  switch (item.type) {
    case 'heading':
    case 'expander':
      return `${item.type}-${item.sectionName}`;
    case 'addition':
      return `addition-${item.addition.stay.lineNumber}`;
    case 'duplicate':
      return `duplicate-${item.stay.lineNumber}`;
    case 'error':
      return `error-${item.error.lineNumber}`;
    case 'ignored':
      return `ignored-${item.line.lineNumber}`;
  }
}
