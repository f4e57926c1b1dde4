import { type ReactElement, useState } from 'react';

import type { RuleInstance } from '../../domain/rules/rule-instance';
import type { ParameterChoice } from '../../domain/rules/rule-template';
import { OptionSheet } from '../../shared/overlays/option-sheet';
import { SettingRow } from './setting-row';
import { useSaveRule } from './use-save-rule';

interface ParameterRowProps {
  rule: RuleInstance;
  choice: ParameterChoice;
}

export function ParameterRow({ rule, choice: { label, options } }: ParameterRowProps): ReactElement {
  const saveRule = useSaveRule();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === rule)?.label ?? '';
  return (
    <>
      <SettingRow label={label} value={selectedLabel} icon="chevronDown" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={rule}
          onChange={saveRule}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
