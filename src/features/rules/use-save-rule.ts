import { useApplication } from '../../application/application';
import { saveRuleInstance } from '../../application/rules/save-rule-instance';
import type { RuleInstance } from '../../domain/rules/rule-instance';
import { useAsyncAction } from '../../shared/hooks/use-async-action';

/** Returns a handler that saves a rule and reports a failure in a dialog. */
export function useSaveRule(): (rule: RuleInstance) => void {
  const application = useApplication();
  const { run } = useAsyncAction((rule: RuleInstance) => saveRuleInstance(application, rule));
  return (rule) => void run(rule);
}
