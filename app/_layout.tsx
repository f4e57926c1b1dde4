import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { DocumentDraftRestorer } from '../src/features/documents/document-draft-restorer';
import { FirstRunGate } from '../src/features/first-run/first-run-gate';
import { LaunchGate } from '../src/features/launch/launch-gate';
import { LockGate } from '../src/features/lock/lock-gate';
import { ReminderObserver } from '../src/features/reminders/reminder-observer';
import { FeedbackProvider } from '../src/shared/overlays/feedback';
import { useTheme } from '../src/shared/theme/theme';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <StatusBar style="auto" />
      <LaunchGate>
        <LockGate>
          <FeedbackProvider>
            <FirstRunGate>
              <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
              <ReminderObserver />
              <DocumentDraftRestorer />
            </FirstRunGate>
          </FeedbackProvider>
        </LockGate>
      </LaunchGate>
    </>
  );
}
