import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceScreenProtection } from './device-screen-protection';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

function listCalls() {
  return Object.entries(ScreenCapture).flatMap(([name, { mock }]) => mock?.calls.map((call) => [name, ...call]) ?? []);
}

beforeEach(() => jest.clearAllMocks());

test('enables only the protection of its platform', async () => {
  await deviceScreenProtection.setEnabled(true);

  expect(listCalls()).toEqual([
    Platform.select({ android: ['preventScreenCaptureAsync'], ios: ['enableAppSwitcherProtectionAsync', 1] }),
  ]);
});

test('disables only the protection of its platform', async () => {
  await deviceScreenProtection.setEnabled(false);

  expect(listCalls()).toEqual([
    Platform.select({ android: ['allowScreenCaptureAsync'], ios: ['disableAppSwitcherProtectionAsync'] }),
  ]);
});
