import { buildStay } from '../../../test/fakes/builders';
import { MS_PER_DAY } from '../dates/calendar-date';
import { EMPTY_JOURNAL } from '../journal';
import { isBackupDue } from './backup-due';

const NOW = 1000 * MS_PER_DAY;
const subtractDays = (dayCount) => NOW - dayCount * MS_PER_DAY;

function buildJournal(settings, stays = [buildStay('FR', '2026-03-01', null)]) {
  return {
    ...EMPTY_JOURNAL,
    stays,
    settings: { ...EMPTY_JOURNAL.settings, lastChangedAt: subtractDays(1), ...settings },
  };
}

test.each([
  ['changes that were never exported', {}, true],
  ['changes and an export 30 days ago', { lastExportAt: subtractDays(30) }, true],
  ['changes and an export 29 days ago', { lastExportAt: subtractDays(29) }, false],
  ['no change since an old export', { lastChangedAt: subtractDays(91), lastExportAt: subtractDays(90) }, false],
  ['a prompt dismissed 29 days ago', { backupPromptDismissedAt: subtractDays(29) }, false],
  ['a prompt dismissed 30 days ago', { backupPromptDismissedAt: subtractDays(30) }, true],
])('with %s', (_name, settings, expected) => {
  expect(isBackupDue(buildJournal(settings), NOW)).toBe(expected);
});

test('is not due when the change was deleting the last record', () => {
  expect(isBackupDue(buildJournal({}, []), NOW)).toBe(false);
});
