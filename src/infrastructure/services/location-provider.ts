import type { Coordinates } from '../../domain/location/coordinates';

export interface LocationProvider {
  /** Requests foreground permission and resolves to true when it is granted. */
  requestPermission(): Promise<boolean>;
  /** Rejects when no position is available. It has no timeout and can remain pending. */
  getCoordinates(): Promise<Coordinates>;
}
