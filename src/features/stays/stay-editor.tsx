import { type ReactElement, useMemo, useRef, useState } from 'react';

import { useApplication } from '../../application/application';
import { getJournal } from '../../application/journal-store';
import { deleteStay, saveStay } from '../../application/stays/stay-use-cases';
import { useToday } from '../../application/today-store';
import { getCountryName, getCountryNameInSentence } from '../../domain/countries/countries';
import { isSchengenCountry } from '../../domain/rules/schengen-area';
import { formatStayDates } from '../../domain/stays/format-stay';
import { type OverlapFix, findOverlap } from '../../domain/stays/overlap-fixes';
import { STAY_TYPES, STAY_TYPE_LABELS, type Stay } from '../../domain/stays/stay';
import { Button } from '../../shared/components/button';
import { ListCard } from '../../shared/components/card';
import { ChoiceChips } from '../../shared/components/chip';
import { DateField } from '../../shared/components/date-field';
import { Field, FieldRow } from '../../shared/components/field';
import { SwitchRow } from '../../shared/components/list-row';
import { TextField } from '../../shared/components/text-field';
import { playHaptic } from '../../shared/haptics';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { useDiscardGuard } from '../../shared/hooks/use-discard-guard';
import { type ScreenScrollView, StackScreen } from '../../shared/layout/stack-screen';
import { useFeedback } from '../../shared/overlays/feedback';
import { StayVerdicts } from '../planner/stay-verdicts';
import { CitiesField } from './cities-field';
import { CountryField } from './country-field';
import { describeOverlap } from './describe-overlap';
import { TravelDayNote } from './travel-day-note';
import { useStayForm } from './use-stay-form';

const STAY_TYPE_OPTIONS = STAY_TYPES.map((value) => ({ value, label: STAY_TYPE_LABELS[value] }));
const DELETE_ERROR = { title: 'Couldn’t delete', message: 'The stay is still in your journal. Try again.' };

interface StayEditorProps {
  initialStay: Stay;
  isNew: boolean;
}

export function StayEditor({ initialStay, isNew }: StayEditorProps): ReactElement {
  const application = useApplication();
  const today = useToday();
  const { showDialog, showToast } = useFeedback();
  const form = useStayForm(initialStay, isNew);
  const { closeScreen } = useDiscardGuard(form.hasChanges);
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const { draft, updateDraft } = form;
  const { countryCode, entryDate, exitDate, coveredByPermit } = draft;
  const shownErrors = wasSubmitted ? form.errors : {};
  const isCountable = !form.errors.countryCode && !form.errors.entryDate && !form.errors.exitDate;
  // Holds only the fields that affect counting, so that typing a note recomputes nothing.
  const countedStay = useMemo(
    () => ({ ...initialStay, countryCode, entryDate, exitDate, coveredByPermit }),
    [initialStay, countryCode, entryDate, exitDate, coveredByPermit],
  );

  const save = useAsyncAction(async () => {
    setWasSubmitted(true);
    if (Object.keys(form.errors).length > 0) {
      playHaptic('error');
      if (isCountable) scrollViewRef.current?.scrollToEnd();
      else scrollViewRef.current?.scrollTo({ y: 0 });
      return;
    }

    const overlap = findOverlap(form.stay, getJournal(application).stays, today);
    let resolution;
    if (overlap) {
      const { title, message, fixActions } = describeOverlap(overlap, today);
      const choice = await showDialog<OverlapFix | 'save-anyway'>({
        icon: 'swap',
        tone: 'warning',
        title,
        message,
        actions: [...fixActions, { label: 'Save anyway', value: 'save-anyway', variant: 'secondary' }],
        cancelLabel: 'Keep editing',
      });
      if (choice === null) return;
      if (choice !== 'save-anyway') resolution = { earlierStay: overlap.earlierStay, fix: choice };
    }
    await saveStay(application, form.stay, resolution);
    showToast('Stay saved');
    closeScreen();
  });

  const remove = useAsyncAction(async () => {
    const isConfirmed = await showDialog({
      icon: 'trash',
      tone: 'danger',
      title: 'Delete this stay?',
      message: `${getCountryName(initialStay.countryCode)} · ${formatStayDates(initialStay, today)}. Its days leave your timeline and counters. This can’t be undone.`,
      actions: [{ label: 'Delete', value: true, variant: 'danger' }],
    });
    if (!isConfirmed) return;
    await deleteStay(application, initialStay.id);
    showToast('Stay deleted');
    closeScreen();
  }, DELETE_ERROR);

  return (
    <StackScreen
      title={isNew ? 'New stay' : 'Edit stay'}
      action={{ label: 'Save', onPress: () => void save.run(), isDisabled: save.isRunning }}
      scrollViewRef={scrollViewRef}
    >
      <CountryField
        value={countryCode}
        error={shownErrors.countryCode}
        onChange={(code) => updateDraft({ countryCode: code })}
      />
      <FieldRow>
        <DateField
          label="Entry"
          today={today}
          value={entryDate}
          error={shownErrors.entryDate}
          onChange={(date) => updateDraft({ entryDate: date })}
        />
        <DateField
          label="Exit"
          today={today}
          value={exitDate}
          defaultDate={entryDate}
          placeholder={entryDate > today ? 'Not set' : 'Ongoing'}
          clearLabel="No exit date"
          error={shownErrors.exitDate}
          onChange={(date) => updateDraft({ exitDate: date })}
          onClear={() => updateDraft({ exitDate: null })}
        />
      </FieldRow>
      {isCountable && <StayVerdicts stay={countedStay} />}
      {isCountable && <TravelDayNote stay={countedStay} />}
      <CitiesField form={form} />
      <Field label="Stay type">
        <ChoiceChips
          label="Stay type"
          options={STAY_TYPE_OPTIONS}
          value={draft.stayType}
          onChange={(stayType) => updateDraft({ stayType })}
        />
      </Field>
      {isSchengenCountry(countryCode) && (
        <ListCard>
          <SwitchRow
            title={`I have a residence permit or long-stay visa from ${getCountryNameInSentence(countryCode)}`}
            subtitle="Another country’s permit doesn’t apply."
            isOn={coveredByPermit}
            onChange={(isOn) => updateDraft({ coveredByPermit: isOn })}
          />
        </ListCard>
      )}
      <TextField
        label="Notes"
        placeholder="Anything to remember"
        multiline
        value={draft.notes}
        error={form.errors.notes}
        onChangeText={(notes) => updateDraft({ notes })}
      />
      {!isNew && <Button label="Delete stay" icon="trash" variant="dangerSecondary" onPress={remove.run} />}
    </StackScreen>
  );
}
