import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Page } from 'playwright-core';
import sirv from 'sirv';

import type { PreviewOptions } from '../preview-options';
import { PREVIEW_OUTPUT_DIRECTORY } from './build-preview';
import { launchChromium } from './launch-chromium';

export const PREVIEW_TODAY = '2027-01-11';

export interface Device {
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
}

export const LARGE_PHONE: Device = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
export const SMALL_PHONE: Device = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } };

export interface PageOptions extends PreviewOptions {
  path?: string;
  device?: Device;
  colorScheme?: 'light' | 'dark';
}

export interface PreviewPage {
  page: Page;
  /** The URL of every request that was not for the preview's own origin. Each one is blocked. */
  externalRequests: string[];
  /** Uncaught errors in the page. */
  errors: Error[];
}

export interface PreviewSession {
  /** Opens the app with empty browser storage. `page.reload()` then restarts it with its data intact. */
  openPage(options?: PageOptions): Promise<PreviewPage>;
  close(): Promise<void>;
}

/** Serves the built preview on loopback and starts Chromium. */
export async function startPreviewSession(chromiumArguments?: readonly string[]): Promise<PreviewSession> {
  const browser = await launchChromium(chromiumArguments);
  const server = createServer(sirv(PREVIEW_OUTPUT_DIRECTORY, { single: true, dotfiles: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  async function openPage({
    path = '/',
    device = LARGE_PHONE,
    colorScheme = 'light',
    ...previewOptions
  }: PageOptions = {}): Promise<PreviewPage> {
    const context = await browser.newContext({
      viewport: device.viewport,
      deviceScaleFactor: 2,
      colorScheme,
      reducedMotion: 'reduce',
      timezoneId: 'Europe/Lisbon',
    });
    const externalRequests: string[] = [];
    await context.route(
      (url) => url.protocol.startsWith('http') && url.origin !== origin,
      (route) => {
        externalRequests.push(route.request().url());
        return route.abort();
      },
    );
    await context.addInitScript(
      (options) => {
        if (window !== window.top) return;
        const isRestart = sessionStorage.getItem('hasLaunched') !== null;
        sessionStorage.setItem('hasLaunched', 'true');
        window.previewOptions = isRestart ? { ...options, journal: undefined } : options;
      },
      { today: PREVIEW_TODAY, ...previewOptions },
    );

    const page = await context.newPage();
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.safeAreaInsets });
    await page.goto(origin + path);
    await page.getByRole('heading').first().waitFor();
    return { page, externalRequests, errors };
  }

  return {
    openPage,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
