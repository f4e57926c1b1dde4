import { type ImportPlan, getTripKey } from '../../domain/stay-import/plan-stay-import';
import { forEachInSteps } from '../../domain/stay-import/steps';
import type { Stay } from '../../domain/stays/stay';
import type { Application } from '../application';
import { commitUserEdit } from '../journal-store';
import { runSteps } from './run-steps';

/** Appends the additions of `plan` in one transaction, and returns the stays that were added. */
export async function importStays(application: Application, plan: ImportPlan): Promise<Stay[]> {
  const { clock, cryptography } = application.services;
  const timestamp = clock.getTimestamp();
  let stays: Stay[] = [];
  const createStays = forEachInSteps(plan.additions, ({ stay: { lineNumber: _lineNumber, ...fields } }) => {
    stays.push({ ...fields, id: cryptography.generateId(), createdAt: timestamp, updatedAt: timestamp });
  });
  await runSteps(createStays, {});

  await commitUserEdit(application, (journal) => {
    // The journal can have changed since the preview.
    const journalKeys = new Set(journal.stays.map(getTripKey));
    stays = stays.filter((stay) => !journalKeys.has(getTripKey(stay)));
    return { stays: { upserted: stays } };
  });
  return stays;
}

export function undoStayImport(application: Application, importedStays: readonly Stay[]): Promise<void> {
  return commitUserEdit(application, () => ({ stays: { deletedIds: importedStays.map(({ id }) => id) } }));
}
