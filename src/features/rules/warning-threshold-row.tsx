import { type ReactElement, useState } from 'react';

import type { RuleInstance } from '../../domain/rules/rule-instance';
import { getWarningChoice } from '../../domain/rules/rule-templates';
import { formatCount } from '../../domain/text/format-quantity';
import { ListRow } from '../../shared/components/list-row';
import { OptionSheet } from '../../shared/overlays/option-sheet';
import { useSaveRule } from './use-save-rule';

function formatThreshold(dayCount: number): string {
  return dayCount === 0 ? 'only at the limit' : `at ${formatCount(dayCount, 'day')} left`;
}

export function WarningThresholdRow({ rule }: { rule: RuleInstance }): ReactElement {
  const saveRule = useSaveRule();
  const [isOpen, setIsOpen] = useState(false);
  const { warnAtDays, options } = getWarningChoice(rule);
  return (
    <>
      <ListRow icon="bell" title={`Warn me ${formatThreshold(warnAtDays)}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title="Warn me"
          options={options.map((value) => ({
            value,
            label: formatThreshold(value).replace(/^./, (letter) => letter.toUpperCase()),
          }))}
          value={warnAtDays}
          onChange={(value) => saveRule({ ...rule, warnAtDays: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
