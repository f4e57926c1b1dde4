import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplication } from '../../application/application';
import { useIsLockEnabled, useIsLocked } from '../../application/lock/lock-store';
import { useIsPinConfirmationPending } from '../../application/lock/pin-confirmation';
import { protectScreen } from '../../application/lock/protect-screen';
import { watchAppLifecycle } from '../../application/lock/watch-app-lifecycle';
import { watchLockout } from '../../application/lock/watch-lockout';
import { ContentCoveredContext } from '../../shared/overlays/content-covered-context';
import { FeedbackProvider } from '../../shared/overlays/feedback';
import { EraseGate } from '../erase/erase-gate';
import { LockLayer } from './lock-layer';
import { LockScreen } from './lock-screen';
import { PinConfirmationPrompt } from './pin-confirmation-prompt';
import { PrivacyCover } from './privacy-cover';

/** Draws the lock screen above `children`. They stay mounted beneath it, so that an open form survives a relock. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const application = useApplication();
  const isLockEnabled = useIsLockEnabled();
  const isLocked = useIsLocked();
  const isConfirmationPending = useIsPinConfirmationPending();
  const isContentHidden = isLocked || isConfirmationPending;

  useEffect(() => watchAppLifecycle(application), [application]);
  useEffect(() => watchLockout(application), [application]);
  useEffect(() => (isLockEnabled ? protectScreen(application) : undefined), [application, isLockEnabled]);

  return (
    <EraseGate>
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        style={[styles.content, isContentHidden && styles.hiddenContent]}
      >
        <ContentCoveredContext value={isLocked}>{children}</ContentCoveredContext>
      </View>
      {isConfirmationPending && <PinConfirmationPrompt />}
      {isLocked && (
        <LockLayer label="Daymark is locked">
          <FeedbackProvider>
            <LockScreen />
          </FeedbackProvider>
        </LockLayer>
      )}
      {isLockEnabled && !isLocked && <PrivacyCover />}
    </EraseGate>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
});
