import type { DateOrder } from '../../domain/stay-import/date-cell';
import type { ParsedImport, StayCorrection } from '../../domain/stay-import/import-result';
import { type ParseOutcome, parseStayImportInSteps } from '../../domain/stay-import/parse-stay-import';
import { type ImportPlan, planStayImport } from '../../domain/stay-import/plan-stay-import';
import { type Steps, scaleSteps } from '../../domain/stay-import/steps';
import type { Application } from '../application';
import { getJournal } from '../journal-store';
import { getToday } from '../today-store';
import { type ProgressOptions, runSteps } from './run-steps';

export interface ImportPreview {
  parsedImport: ParsedImport;
  /** By line number. */
  corrections: ReadonlyMap<number, StayCorrection>;
  plan: ImportPlan;
}

export type PreviewOutcome = { status: 'ready'; preview: ImportPreview } | Exclude<ParseOutcome, { status: 'parsed' }>;

const PARSE_FRACTION = 0.8;

/** Reads `text` and compares it with the journal, which does not change. Resolves to null when aborted. */
export function previewStayImport(
  application: Application,
  text: string,
  { dateOrder, ...progressOptions }: ProgressOptions & { dateOrder?: DateOrder } = {},
): Promise<PreviewOutcome | null> {
  function* createSteps(): Steps<PreviewOutcome> {
    const parseSteps = parseStayImportInSteps(text, { today: getToday(application), dateOrder });
    const outcome = yield* scaleSteps(parseSteps, 0, PARSE_FRACTION);
    if (outcome.status !== 'parsed') return outcome;
    const preview = yield* scaleSteps(buildPreview(application, outcome.parsedImport, new Map()), PARSE_FRACTION, 1);
    return { status: 'ready', preview };
  }
  return runSteps(createSteps(), progressOptions);
}

/** Returns `preview` with `newCorrections` applied. */
export function correctPreview(
  application: Application,
  { parsedImport, corrections }: ImportPreview,
  newCorrections: readonly StayCorrection[],
): Promise<ImportPreview | null> {
  const allCorrections = new Map(corrections);
  for (const correction of newCorrections) allCorrections.set(correction.stay.lineNumber, correction);
  return runSteps(buildPreview(application, parsedImport, allCorrections), {});
}

function* buildPreview(
  application: Application,
  parsedImport: ParsedImport,
  corrections: ImportPreview['corrections'],
): Steps<ImportPreview> {
  const options = { journalStays: getJournal(application).stays, corrections, today: getToday(application) };
  return { parsedImport, corrections, plan: yield* planStayImport(parsedImport, options) };
}
