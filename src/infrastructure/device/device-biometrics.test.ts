import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { deviceBiometrics } from './device-biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', false],
  ['BIOMETRIC_WEAK', false],
  ['BIOMETRIC_STRONG', true],
])('reports the security level %s as enrolled: %s', async (levelName, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

  expect(await deviceBiometrics.isEnrolled()).toBe(expected);
});

test('requires a strong biometric and excludes the device passcode', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await deviceBiometrics.authenticate()).toBe(true);
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: 'strong', fallbackLabel: '' }),
  );
});

test('resolves to false when the prompt is cancelled', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await deviceBiometrics.authenticate()).toBe(false);
});
