import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';

import { useApplication } from '../../application/application';
import { useJournal } from '../../application/journal-store';
import { useLockState } from '../../application/lock/lock-store';
import { usePinState } from '../../application/lock/pin-store';
import { unlockWithBiometrics, unlockWithPin } from '../../application/lock/unlock';
import { useIsAppActive } from '../../application/use-is-app-active';
import { Button } from '../../shared/components/button';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { useBackButton } from '../../shared/hooks/use-back-button';
import { useFeedback } from '../../shared/overlays/feedback';
import { MIN_TARGET_SIZE } from '../../shared/theme/metrics';
import { EraseDialog } from '../erase/erase-dialog';
import { PinChallenge } from './pin-challenge';
import { useBiometricEnrollment } from './use-biometric-enrollment';

export function LockScreen(): ReactElement {
  const application = useApplication();
  const { showDialog } = useFeedback();
  const { status, remainingLockoutMs } = usePinState();
  const isBiometricEnabled = useJournal((journal) => journal.settings.biometricEnabled);
  const isPromptDue = useLockState((state) => state.isBiometricPromptDue);
  const isAppActive = useIsAppActive();
  const isEnrolled = useBiometricEnrollment();
  const [isEraseDialogOpen, setIsEraseDialogOpen] = useState(false);
  const areBiometricsOffered = isBiometricEnabled && isEnrolled && status === 'ready';

  // Back would otherwise navigate the covered stack.
  useBackButton(() => BackHandler.exitApp());

  useEffect(() => {
    if (areBiometricsOffered && isPromptDue && isAppActive) void unlockWithBiometrics(application);
  }, [application, areBiometricsOffered, isPromptDue, isAppActive]);

  // A covered text field must not keep or take the keyboard.
  useEffect(() => {
    if (isEraseDialogOpen) return;
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isEraseDialogOpen]);

  async function offerErase(): Promise<void> {
    const shouldErase = await showDialog({
      icon: 'key',
      tone: 'warning',
      title: 'A PIN can’t be recovered',
      message: 'The only way back in is to erase everything in Daymark. If you have a backup, import it afterwards.',
      actions: [{ label: 'Erase all data', value: true, variant: 'dangerSecondary' }],
    });
    if (shouldErase) setIsEraseDialogOpen(true);
  }

  return (
    <>
      <PinChallenge title="Enter your PIN" onSubmit={(pin) => unlockWithPin(application, pin)}>
        {areBiometricsOffered && (
          <Button
            label="Use biometrics"
            icon="fingerprint"
            variant="link"
            isDisabled={remainingLockoutMs > 0}
            onPress={() => unlockWithBiometrics(application)}
          />
        )}
        {status === 'missing' ? (
          <Button label="Erase all data" variant="dangerSecondary" onPress={() => setIsEraseDialogOpen(true)} />
        ) : (
          <Touchable onPress={offerErase} style={styles.link}>
            <Text color="textSecondary" align="center" style={styles.linkText}>
              Forgot your PIN?
            </Text>
          </Touchable>
        )}
      </PinChallenge>
      {isEraseDialogOpen && (
        <EraseDialog
          title="Erase all data?"
          confirmLabel="Erase everything"
          onClose={() => setIsEraseDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
