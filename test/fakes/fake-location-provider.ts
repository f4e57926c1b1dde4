import type { Coordinates } from '../../src/domain/location/coordinates';
import type { LocationProvider } from '../../src/infrastructure/services/location-provider';

export const LOCATION_OUTCOMES = ['found', 'slow', 'open-sea', 'denied', 'error', 'timeout'] as const;

/** The delay of the `slow` outcome, which is within the app's timeout. */
export const SLOW_LOCATION_DELAY_MS = 5000;

export class FakeLocationProvider implements LocationProvider {
  outcome: (typeof LOCATION_OUTCOMES)[number] = 'found';
  /** Lisbon. */
  coordinates: Coordinates = { latitude: 38.7223, longitude: -9.1393 };
  permissionRequestCount = 0;

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.outcome !== 'denied';
  }

  async getCoordinates(): Promise<Coordinates> {
    if (this.outcome === 'error') throw new Error('location services are unavailable');
    if (this.outcome === 'timeout') return new Promise(() => undefined);
    if (this.outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_LOCATION_DELAY_MS));
    return this.outcome === 'open-sea' ? { latitude: 30, longitude: -45 } : this.coordinates;
  }
}
