import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useApplication } from '../../application/application';
import { saveStay } from '../../application/stays/stay-use-cases';
import { useToday } from '../../application/today-store';
import { getCountryNameInSentence } from '../../domain/countries/countries';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import { formatDate, formatShortDate } from '../../domain/dates/format-date';
import type { Stay } from '../../domain/stays/stay';
import { Button } from '../../shared/components/button';
import { DatePicker } from '../../shared/components/date-picker';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { useFeedback } from '../../shared/overlays/feedback';

interface EndStayButtonProps {
  stay: Stay;
  style: StyleProp<ViewStyle>;
}

export function EndStayButton({ stay, style }: EndStayButtonProps): ReactElement {
  const application = useApplication();
  const today = useToday();
  const { showDialog, showError, showToast } = useFeedback();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const endStay = useAsyncAction(async (exitDate: CalendarDate) => {
    if (exitDate < stay.entryDate) {
      showError(
        'The exit date is before the entry date',
        `This stay began on ${formatDate(stay.entryDate)}. Choose that date or a later one.`,
      );
      return;
    }
    await saveStay(application, { ...stay, exitDate });
    showToast(`Exit date set to ${formatShortDate(exitDate, today)}`);
  });

  const askForExitDate = useAsyncAction(async () => {
    const choice = await showDialog({
      icon: 'departure',
      title: `Leaving ${getCountryNameInSentence(stay.countryCode)}?`,
      message: 'The day you leave counts as a full day.',
      actions: [
        { label: 'End today', value: 'today' },
        { label: 'Choose another date', value: 'other', variant: 'secondary' },
      ],
    });
    if (choice === 'today') await endStay.run(today);
    if (choice === 'other') setIsPickerOpen(true);
  });

  return (
    <>
      <Button label="End stay" icon="departure" variant="secondary" onPress={askForExitDate.run} style={style} />
      {isPickerOpen && (
        <DatePicker
          title="Exit"
          today={today}
          initialDate={today}
          onConfirm={endStay.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
