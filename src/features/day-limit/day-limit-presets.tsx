import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CustomDayLimitParams } from '../../domain/rules/rule-instance';
import { Field } from '../../shared/components/field';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { radius, spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { type DayLimitFormValues, toFormValues, toParams } from './day-limit-form-values';

interface Preset extends Omit<CustomDayLimitParams, 'countryCodes'> {
  description: string;
}

// A threshold of 183 days is reached on day 183, so the tax presets allow 182.
const PRESETS: readonly Preset[] = [
  {
    name: '30-day visa',
    description: '30 days per visit',
    maxDayCount: 30,
    period: { kind: 'per_visit' },
    countingMethod: 'any_presence',
  },
  {
    name: '90/180 limit',
    description: '90 days in any 180',
    maxDayCount: 90,
    period: { kind: 'rolling', windowDayCount: 180 },
    countingMethod: 'any_presence',
  },
  {
    name: '183-day rule',
    description: 'Under 183 days in a calendar year',
    maxDayCount: 182,
    period: { kind: 'annual', startMonth: 1, startDay: 1 },
    countingMethod: 'any_presence',
  },
  {
    name: 'UK tax year',
    description: 'Under 183 midnights from 6 April',
    maxDayCount: 182,
    period: { kind: 'annual', startMonth: 4, startDay: 6 },
    countingMethod: 'midnight',
  },
];

/** Keeps the countries, and the name unless it is empty or came from another preset. */
function applyPreset(values: DayLimitFormValues, { description, ...preset }: Preset): DayLimitFormValues {
  const hasOwnName = values.name.trim() !== '' && PRESETS.every(({ name }) => name !== values.name);
  return toFormValues({ ...preset, countryCodes: values.countryCodes, name: hasOwnName ? values.name : preset.name });
}

function matchesPreset(values: DayLimitFormValues, preset: Preset): boolean {
  const { maxDayCount, period, countingMethod } = toParams(values);
  return (
    maxDayCount === preset.maxDayCount &&
    countingMethod === preset.countingMethod &&
    JSON.stringify(period) === JSON.stringify(preset.period)
  );
}

interface DayLimitPresetsProps {
  values: DayLimitFormValues;
  onChange: (values: DayLimitFormValues) => void;
}

export function DayLimitPresets({ values, onChange }: DayLimitPresetsProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label="Start from" hint="Examples to edit. They don’t state any country’s law.">
      <View role="radiogroup" aria-label="Start from" style={styles.grid}>
        {PRESETS.map((preset) => {
          const isSelected = matchesPreset(values, preset);
          return (
            <Touchable
              key={preset.name}
              role="radio"
              aria-label={`${preset.name}, ${preset.description}`}
              aria-checked={isSelected}
              onPress={() => onChange(applyPreset(values, preset))}
              style={[styles.preset, isSelected && styles.selected]}
            >
              <Text variant="itemTitle" color={isSelected ? 'primary' : 'text'}>
                {preset.name}
              </Text>
              <Text variant="caption" color={isSelected ? 'primary' : 'textTertiary'}>
                {preset.description}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
