import { readdirSync } from 'node:fs';
import path from 'node:path';

import { findAccessibilityViolations } from '../../dev/automation/find-accessibility-violations';
import { PREVIEW_TODAY } from '../../dev/automation/preview-session';
import { createSampleJournal } from '../../dev/sample-journal';
import { buildCustomRule } from '../fakes/builders';
import { setUpPreviewSession } from './set-up-preview-session';

const openPage = setUpPreviewSession();

const sample = createSampleJournal(PREVIEW_TODAY);
const dayLimit = buildCustomRule();
const journal = { ...sample, ruleInstances: [...sample.ruleInstances, dayLimit] };

const PARAMETER_BY_DIRECTORY = {
  country: 'IT',
  'day-limit': dayLimit.id,
  document: sample.documents[0].id,
  planner: 'schengen_90_180',
  rule: 'schengen_90_180',
  stay: sample.stays[0].id,
};

const routePaths = readdirSync(path.join(__dirname, '../../app'), { recursive: true })
  .filter((filePath) => /(^|\/)[^_+/][^/]*\.tsx$/.test(filePath))
  .map((filePath) => `/${filePath.replace(/\(tabs\)\/|\/?index(?=\.)|\.tsx$/g, '')}`)
  .map((route) =>
    route.replace(/([\w-]+)\/\[\w+\]/, (_, directory) => `${directory}/${PARAMETER_BY_DIRECTORY[directory]}`),
  );

test.each(routePaths)('axe finds nothing serious on %s', async (routePath) => {
  const { page, errors } = await openPage({ journal, path: routePath });

  const violations = await findAccessibilityViolations(page);

  await page.context().close();
  expect([...violations, ...errors]).toEqual([]);
});
