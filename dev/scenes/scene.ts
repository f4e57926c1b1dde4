import type { Page } from 'playwright-core';

import type { PageOptions } from '../automation/preview-session';

/** One state of one screen. Each `*.scenes.ts` file in this directory exports an array of them as `scenes`. */
export interface Scene extends Omit<PageOptions, 'device' | 'colorScheme' | 'fontScale'> {
  /** Unique, in kebab case, and starting with the feature's name. */
  name: string;
  /** Drives the app from `path` to the state. */
  prepare?: (page: Page) => Promise<unknown>;
}
