import { createTimeZone } from '../../domain/dates/time-zone';
import type { Clock } from '../services/clock';

export const deviceClock: Clock = {
  getTimestamp: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  getTimeZone: () => createTimeZone(undefined),
};
