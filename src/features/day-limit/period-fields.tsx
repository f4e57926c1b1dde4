import { type ReactElement, useState } from 'react';

import { MONTH_NAMES } from '../../domain/dates/format-date';
import type { DayLimitPeriod } from '../../domain/rules/rule-instance';
import { ChoiceChips, type Option } from '../../shared/components/chip';
import { Field, PickerField } from '../../shared/components/field';
import { Icon } from '../../shared/components/icon';
import { TextField } from '../../shared/components/text-field';
import { OptionSheet } from '../../shared/overlays/option-sheet';
import type { DayLimitFormValues } from './day-limit-form-values';

const PERIOD_OPTIONS: readonly Option<DayLimitPeriod['kind']>[] = [
  { value: 'per_visit', label: 'Per visit' },
  { value: 'rolling', label: 'Rolling' },
  { value: 'annual', label: 'Per year' },
];

const PERIOD_HINTS: Record<DayLimitPeriod['kind'], string> = {
  per_visit: 'The count starts again with each visit.',
  rolling: 'Each day looks back over a fixed number of days.',
  annual: 'The count starts again on the same date each year.',
};

const MONTH_OPTIONS = MONTH_NAMES.map((label, index) => ({ value: index + 1, label }));

interface PeriodFieldsProps {
  values: DayLimitFormValues;
  error?: string;
  onChange: (changes: Partial<DayLimitFormValues>) => void;
}

export function PeriodFields({ values, error, onChange }: PeriodFieldsProps): ReactElement {
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  return (
    <>
      <Field label="Period" hint={PERIOD_HINTS[values.periodKind]}>
        <ChoiceChips
          label="Period"
          options={PERIOD_OPTIONS}
          value={values.periodKind}
          onChange={(periodKind) => onChange({ periodKind })}
        />
      </Field>
      {values.periodKind === 'rolling' && (
        <TextField
          label="Days in the rolling period"
          inputMode="numeric"
          value={values.windowDayCountText}
          error={error}
          onChangeText={(windowDayCountText) => onChange({ windowDayCountText })}
        />
      )}
      {values.periodKind === 'annual' && (
        <>
          <PickerField
            label="Year starts in"
            value={MONTH_NAMES[values.startMonth - 1] ?? null}
            placeholder="Choose a month"
            trailing={<Icon name="chevronDown" color="textTertiary" />}
            onPress={() => setIsMonthSheetOpen(true)}
          />
          <TextField
            label="On day of the month"
            inputMode="numeric"
            value={values.startDayText}
            error={error}
            onChangeText={(startDayText) => onChange({ startDayText })}
          />
        </>
      )}
      {isMonthSheetOpen && (
        <OptionSheet
          title="Year starts in"
          options={MONTH_OPTIONS}
          value={values.startMonth}
          onChange={(startMonth) => onChange({ startMonth })}
          onClose={() => setIsMonthSheetOpen(false)}
        />
      )}
    </>
  );
}
