import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useApplication } from '../../application/application';
import { getJournal } from '../../application/journal-store';
import { StayEditor } from './stay-editor';

export function EditStayScreen(): ReactElement {
  const application = useApplication();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once, so that the form stays on screen while it closes after a delete.
  const [storedStay] = useState(() => getJournal(application).stays.find((stay) => stay.id === id));
  return storedStay ? <StayEditor initialStay={storedStay} isNew={false} /> : <Redirect href="/timeline" />;
}
