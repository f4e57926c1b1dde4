import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '..');

export const PREVIEW_OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

/** Stops the Expo CLI from advertising over mDNS, opening a browser, downloading tools or sending telemetry. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function buildPreview(): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
