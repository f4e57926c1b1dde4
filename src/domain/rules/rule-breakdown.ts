import type { DateRange } from '../dates/calendar-date';
import type { Stay } from '../stays/stay';

export type GridDayState = 'empty' | 'counted' | 'over' | 'planned' | 'excluded';

export interface DayGridChart {
  kind: 'day_grid';
  /** One state per day of the window. Empty when the window is too long to draw. */
  days: GridDayState[];
  /** The index in `days` of the date evaluated, or null when it is outside the window. */
  referenceIndex: number | null;
}

interface WeightedYear {
  year: number;
  dayCount: number;
  /** The year counts as `dayCount` / `divisor`. */
  divisor: number;
}

export interface WeightedYearsChart {
  kind: 'weighted_years';
  years: WeightedYear[];
  weightedTotal: number;
}

export interface BreakdownStay {
  stay: Stay;
  /** The days of `stay` within the window. */
  dayCount: number;
  /** True when a permit keeps those days out of the count. */
  isExcluded: boolean;
}

/** Everything that rule detail shows to explain a counter. */
export interface RuleBreakdown {
  /** "Window · 16 Jul 2026 – 11 Jan 2027" */
  windowLabel: string;
  chart: DayGridChart | WeightedYearsChart;
  chartCaption: string;
  /** Newest first. */
  stays: BreakdownStay[];
  /** Every run over the limit, past or planned, newest first. It does not depend on the what-if date. */
  overstays: DateRange[];
  /** A stay that causes an overstay and may be covered by a permit that the user has not marked. */
  permitQuestionStay: Stay | null;
  notes: string[];
}
