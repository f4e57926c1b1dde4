import type { PropsWithChildren, ReactNode } from 'react';

import { useJournal } from '../../application/journal-store';
import { FirstRunScreen } from './first-run-screen';

export function FirstRunGate({ children }: PropsWithChildren): ReactNode {
  const isAccepted = useJournal((journal) => journal.settings.disclaimerAccepted);
  return isAccepted ? children : <FirstRunScreen />;
}
