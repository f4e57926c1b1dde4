import type { CalendarDate } from '../../src/domain/dates/calendar-date';
import { FakeClock } from '../../test/fakes/fake-clock';

/** A running clock in the browser's time zone. It starts at noon on `today`, or at the real time without one. */
export class BrowserClock extends FakeClock {
  constructor(today: CalendarDate | undefined) {
    super(today ?? '2000-01-01', new Intl.DateTimeFormat().resolvedOptions().timeZone);
    if (!today) this.timestamp = Math.round(performance.timeOrigin);
  }

  override getTimestamp(): number {
    return super.getTimestamp() + Math.round(performance.now());
  }

  override getMonotonicMs(): number {
    return super.getMonotonicMs() + performance.now();
  }
}
