export type RuleStatus = 'green' | 'amber' | 'red';

const SEVERITIES: Record<RuleStatus, number> = { green: 0, amber: 1, red: 2 };

export function getRuleStatus(remainingDayCount: number, warnAtDays: number): RuleStatus {
  if (remainingDayCount <= 0) return 'red';
  return remainingDayCount <= warnAtDays ? 'amber' : 'green';
}

export function isWorseStatus(status: RuleStatus, otherStatus: RuleStatus): boolean {
  return SEVERITIES[status] > SEVERITIES[otherStatus];
}

/** Keeps the threshold below the maximum, so that a short limit is green while none of it is used. */
export function getWarningThreshold(warnAtDays: number, maxDayCount: number): number {
  return Math.min(warnAtDays, maxDayCount - 1);
}
