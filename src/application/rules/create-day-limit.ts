import { type CustomDayLimitParams, DEFAULT_WARN_AT_DAYS } from '../../domain/rules/rule-instance';
import type { Application } from '../application';
import { saveRuleInstance } from './save-rule-instance';

/** Stores a new custom day limit, turned on. */
export function createDayLimit(application: Application, params: CustomDayLimitParams): Promise<void> {
  return saveRuleInstance(application, {
    id: application.services.cryptography.generateId(),
    templateKey: 'custom_day_limit',
    enabled: true,
    params,
    warnAtDays: DEFAULT_WARN_AT_DAYS,
    lastNotifiedState: null,
    enabledAt: 0,
  });
}
