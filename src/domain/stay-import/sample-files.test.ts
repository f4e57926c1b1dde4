import { readFileSync } from 'node:fs';
import path from 'node:path';

import expectedResults from '../../../test/fixtures/import/expected.json';
import { parseStayImport } from './parse-stay-import';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/import');

test.each(Object.entries(expectedResults))('reads %s', (fileName, expected) => {
  const text = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');

  const { stays, errors, requiresDateOrder } = parseStayImport(text, { today: '2027-01-11' });

  expect({ stays, errorLineNumbers: errors.map((error) => error.lineNumber), requiresDateOrder }).toMatchObject(
    expected,
  );
});
