import type { RuleStatus } from '../rules/rule-status';

/** `states` are values of `lastNotifiedState`. Any other than "amber" and "red" counts as green. */
export function getWorstStatus(states: readonly (string | null | undefined)[]): RuleStatus {
  if (states.includes('red')) return 'red';
  return states.includes('amber') ? 'amber' : 'green';
}

export function toNotifiedState(status: RuleStatus): string | null {
  return status === 'green' ? null : status;
}
