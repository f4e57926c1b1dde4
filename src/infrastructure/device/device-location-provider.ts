import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { LocationProvider } from '../services/location-provider';

export const deviceLocationProvider: LocationProvider = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  async getCoordinates() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
