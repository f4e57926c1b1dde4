import type { Application } from '../application';
import { commitUserEdit } from '../journal-store';

export function deleteRuleInstance(application: Application, ruleId: string): Promise<void> {
  return commitUserEdit(application, () => ({ ruleInstances: { deletedIds: [ruleId] } }));
}
