import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PASSPHRASE, buildJournal, exportText, generateBytes, launchWithFiles } from './backup-helpers';

const journal = buildJournal({ photoSizes: [10, 500_000] });
let directory;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'daymark-recipe-'));
  const [, script] = /```js\n([^]+?)```/.exec(readFileSync('docs/backup-format.md', 'utf8'));
  writeFileSync(path.join(directory, 'decrypt-backup.mjs'), script);
  writeFileSync(path.join(directory, 'backup.json'), await exportText(await launchWithFiles(journal)));
});

afterEach(() => rmSync(directory, { recursive: true }));

function runRecipe(passphrase) {
  const options = { cwd: directory, input: `${passphrase}\n`, encoding: 'utf8' };
  return spawnSync(process.execPath, ['decrypt-backup.mjs', 'backup.json', 'output'], options);
}

test('the documented script extracts the records and attachments of an export', () => {
  runRecipe(PASSPHRASE);

  expect(JSON.parse(readFileSync(path.join(directory, 'output/journal.json'), 'utf8'))).toMatchObject(journal);
  expect(readFileSync(path.join(directory, 'output/attachment-2.jpg')).equals(generateBytes(500_000))).toBe(true);
});

test('the documented script gives the documented error for a wrong passphrase', () => {
  const { stderr } = runRecipe('not the passphrase');

  expect(stderr).toContain('Unsupported state or unable to authenticate data');
  expect(existsSync(path.join(directory, 'output'))).toBe(false);
});
