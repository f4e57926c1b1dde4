import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider } from '../services/location-provider';

/** An older position can be in the country of departure. */
const MAX_POSITION_AGE_MS = 120_000;

export const deviceLocationProvider: LocationProvider = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  async getCoordinates() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // Android uses satellites only at Accuracy.High and above, and a traveller may have no data connection.
      (await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }));
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
