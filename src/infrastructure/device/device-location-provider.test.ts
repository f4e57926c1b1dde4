import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { deviceLocationProvider } from './device-location-provider';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 38.72, longitude: -9.14, altitude: 45, accuracy: 20 }, timestamp: 0 };

beforeEach(() => jest.resetAllMocks());

test.each([true, false])('resolves requestPermission to %s from the granted flag', async (granted) => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await deviceLocationProvider.requestPermission()).toBe(granted);
});

test('uses a last known position that is at most two minutes old', async () => {
  getLastKnownPositionAsync.mockResolvedValue(POSITION);

  const coordinates = await deviceLocationProvider.getCoordinates();

  expect(coordinates).toEqual({ latitude: 38.72, longitude: -9.14 });
  expect(getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 120_000 });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('requests a high-accuracy position without the settings dialog when none is recent', async () => {
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockResolvedValue(POSITION);

  const coordinates = await deviceLocationProvider.getCoordinates();

  expect(coordinates).toEqual({ latitude: 38.72, longitude: -9.14 });
  expect(getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false });
});
