import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useApplication } from '../../application/application';
import { createStay } from '../../application/stays/stay-use-cases';
import { useToday } from '../../application/today-store';
import { isCountryCode } from '../../domain/countries/countries';
import { isCalendarDate } from '../../domain/dates/calendar-date';
import { StayEditor } from './stay-editor';

export function NewStayScreen(): ReactElement {
  const application = useApplication();
  const today = useToday();
  const { countryCode = '', entryDate = '', exitDate = '' } = useLocalSearchParams<Record<string, string>>();
  const [initialStay] = useState(() =>
    createStay(application, {
      countryCode: isCountryCode(countryCode) ? countryCode : '',
      entryDate: isCalendarDate(entryDate) ? entryDate : today,
      exitDate: isCalendarDate(exitDate) ? exitDate : null,
    }),
  );
  return <StayEditor initialStay={initialStay} isNew />;
}
