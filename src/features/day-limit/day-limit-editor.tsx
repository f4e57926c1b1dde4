import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { useApplication } from '../../application/application';
import { createDayLimit } from '../../application/rules/create-day-limit';
import { deleteRuleInstance } from '../../application/rules/delete-rule-instance';
import { saveRuleInstance } from '../../application/rules/save-rule-instance';
import type { CustomDayLimitParams, RuleInstance } from '../../domain/rules/rule-instance';
import { customDayLimitParamsSchema } from '../../domain/rules/rule-schema';
import { getFieldErrors } from '../../domain/validation/field-schemas';
import { Button } from '../../shared/components/button';
import { ChoiceChips, type Option } from '../../shared/components/chip';
import { Disclaimer } from '../../shared/components/disclaimer';
import { Field } from '../../shared/components/field';
import { TextField } from '../../shared/components/text-field';
import { playHaptic } from '../../shared/haptics';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { useDiscardGuard } from '../../shared/hooks/use-discard-guard';
import { type ScreenScrollView, StackScreen } from '../../shared/layout/stack-screen';
import { useFeedback } from '../../shared/overlays/feedback';
import { spacing } from '../../shared/theme/metrics';
import { CountriesField } from './countries-field';
import { type DayLimitFormValues, EMPTY_FORM_VALUES, toFormValues, toParams } from './day-limit-form-values';
import { DayLimitPresets } from './day-limit-presets';
import { PeriodFields } from './period-fields';

type CountingMethod = CustomDayLimitParams['countingMethod'];
type FieldGroup = 'scope' | 'limit';

const DELETE_ERROR = { title: 'Couldn’t delete', message: 'The limit is still here. Try again.' };

const COUNTING_OPTIONS: readonly Option<CountingMethod>[] = [
  { value: 'any_presence', label: 'At any time' },
  { value: 'midnight', label: 'At midnight' },
];

const COUNTING_HINTS: Record<CountingMethod, string> = {
  any_presence: 'The day you arrive and the day you leave both count.',
  midnight: 'The day you leave doesn’t count.',
};

interface DayLimitEditorProps {
  /** Omitted for a new limit. */
  storedRule?: RuleInstance<'custom_day_limit'>;
}

export function DayLimitEditor({ storedRule }: DayLimitEditorProps): ReactElement {
  const application = useApplication();
  const { showDialog, showToast } = useFeedback();
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const groupOffsetsRef = useRef<Record<FieldGroup, number>>({ scope: 0, limit: 0 });
  const initialValues = storedRule ? toFormValues(storedRule.params) : EMPTY_FORM_VALUES;
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  const params = toParams(values);
  const errors = getFieldErrors(customDayLimitParamsSchema, params);
  const visibleErrors = hasSubmitted ? errors : {};
  const hasChanges = JSON.stringify(params) !== JSON.stringify(toParams(initialValues));
  const { closeScreen, isClosing } = useDiscardGuard(hasChanges && !isDeleted);

  // The previous screen is the detail of the deleted rule, so it is dismissed too, once the guard has been released.
  useEffect(() => {
    if (isDeleted) router.dismissTo('/rules');
  }, [isDeleted]);

  const saveAction = useAsyncAction(async () => {
    Keyboard.dismiss();
    setHasSubmitted(true);
    if (Object.keys(errors).length > 0) {
      playHaptic('error');
      const invalidGroup = errors.name || errors.countryCodes ? 'scope' : 'limit';
      scrollViewRef.current?.scrollTo({ y: groupOffsetsRef.current[invalidGroup] - spacing.lg });
      return;
    }
    await (storedRule ? saveRuleInstance(application, { ...storedRule, params }) : createDayLimit(application, params));
    showToast('Limit saved');
    closeScreen();
  });

  const deleteAction = useAsyncAction(async (rule: RuleInstance<'custom_day_limit'>) => {
    const isConfirmed = await showDialog({
      icon: 'trash',
      tone: 'danger',
      title: `Delete “${rule.params.name}”?`,
      message: 'Its counter and reminders will be removed. Your stays are kept.',
      actions: [{ label: 'Delete', value: true, variant: 'danger' }],
    });
    if (!isConfirmed) return;
    await deleteRuleInstance(application, rule.id);
    showToast('Limit deleted');
    setIsDeleted(true);
  }, DELETE_ERROR);

  function updateValues(changes: Partial<DayLimitFormValues>): void {
    setValues((current) => ({ ...current, ...changes }));
  }

  function recordOffset(group: FieldGroup, event: LayoutChangeEvent): void {
    groupOffsetsRef.current[group] = event.nativeEvent.layout.y;
  }

  const isBusy = saveAction.isRunning || deleteAction.isRunning || isClosing || isDeleted;
  return (
    <StackScreen
      title={storedRule ? 'Edit day limit' : 'New day limit'}
      action={{ label: 'Save', onPress: () => void saveAction.run(), isDisabled: isBusy }}
      scrollViewRef={scrollViewRef}
    >
      {!storedRule && <DayLimitPresets values={values} onChange={setValues} />}
      <View style={styles.group} onLayout={(event) => recordOffset('scope', event)}>
        <TextField
          label="Name"
          placeholder="Such as Thai visa"
          value={values.name}
          error={visibleErrors.name}
          onChangeText={(name) => updateValues({ name })}
        />
        <CountriesField
          countryCodes={values.countryCodes}
          error={visibleErrors.countryCodes}
          onChange={(countryCodes) => updateValues({ countryCodes })}
        />
      </View>
      <View style={styles.group} onLayout={(event) => recordOffset('limit', event)}>
        <TextField
          label="Most days allowed"
          inputMode="numeric"
          value={values.maxDayCountText}
          error={visibleErrors.maxDayCount}
          onChangeText={(maxDayCountText) => updateValues({ maxDayCountText })}
        />
        <PeriodFields values={values} error={visibleErrors.period} onChange={updateValues} />
        <Field label="A day counts if you’re there" hint={COUNTING_HINTS[values.countingMethod]}>
          <ChoiceChips
            label="A day counts if you’re there"
            options={COUNTING_OPTIONS}
            value={values.countingMethod}
            onChange={(countingMethod) => updateValues({ countingMethod })}
          />
        </Field>
      </View>
      <Disclaimer />
      {storedRule && (
        <Button
          label="Delete limit"
          variant="dangerSecondary"
          icon="trash"
          isDisabled={isBusy}
          onPress={() => deleteAction.run(storedRule)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  group: { gap: 14 },
});
