import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';

import { buildPreview } from '../dev/automation/build-preview';
import { findAccessibilityViolations } from '../dev/automation/find-accessibility-violations';
import {
  LARGE_PHONE,
  type PageOptions,
  type PreviewSession,
  SMALL_PHONE,
  startPreviewSession,
} from '../dev/automation/preview-session';
import { loadScenes } from '../dev/scenes/load-scenes';
import type { Scene } from '../dev/scenes/scene';

const SETTLE_DELAY_MS = 300;
const MAX_EXTRA_HEIGHT = 1800;

const VARIANTS: Record<string, PageOptions> = {
  light: { device: LARGE_PHONE, colorScheme: 'light' },
  dark: { device: LARGE_PHONE, colorScheme: 'dark' },
  small: { device: SMALL_PHONE, colorScheme: 'light' },
  'small-dark': { device: SMALL_PHONE, colorScheme: 'dark' },
  'large-text': { device: LARGE_PHONE, colorScheme: 'light', fontScale: 2 },
};

const { values: flags } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    variants: { type: 'string', default: Object.keys(VARIANTS).join() },
    'full-height': { type: 'boolean', default: false },
    'skip-build': { type: 'boolean', default: false },
    jobs: { type: 'string', default: String(Math.ceil(availableParallelism() / 2)) },
  },
});

/** Makes the viewport tall enough to show the content that would otherwise need scrolling. */
async function expandViewport(page: Page): Promise<void> {
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  const { width, height } = page.viewportSize() ?? LARGE_PHONE.viewport;
  await page.setViewportSize({ width, height: height + Math.min(overflowHeight, MAX_EXTRA_HEIGHT) });
}

/** Writes the screenshot, and returns the page errors and accessibility findings. */
async function captureScene(
  session: PreviewSession,
  { name, prepare, ...options }: Scene,
  variantName: string,
): Promise<string[]> {
  const { page, errors } = await session.openPage({ ...options, ...VARIANTS[variantName] });
  try {
    await prepare?.(page);
    await page.evaluate(() => document.fonts.ready);
    if (flags['full-height']) await expandViewport(page);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
    const violations = variantName === 'light' || variantName === 'dark' ? await findAccessibilityViolations(page) : [];
    return [...errors.map(String), ...violations];
  } finally {
    await page.context().close();
  }
}

async function captureScreenshots(): Promise<void> {
  if (!flags['skip-build']) buildPreview();
  const scenes = loadScenes().filter(({ name }) => new RegExp(flags.only).test(name));
  const tasks = scenes.flatMap((scene) => flags.variants.split(',').map((variantName) => ({ scene, variantName })));
  const taskCount = tasks.length;
  const session = await startPreviewSession();

  async function runWorker(): Promise<void> {
    for (let task = tasks.shift(); task; task = tasks.shift()) {
      const problems = await captureScene(session, task.scene, task.variantName).catch((error) => [String(error)]);
      for (const problem of problems) console.error(`${task.variantName}/${task.scene.name}: ${problem}`);
      if (problems.length > 0) process.exitCode = 1;
    }
  }

  await Promise.all(Array.from({ length: Number(flags.jobs) }, runWorker));
  await session.close();
  console.log(`Ran ${taskCount} captures into screenshots/`);
}

void captureScreenshots();
