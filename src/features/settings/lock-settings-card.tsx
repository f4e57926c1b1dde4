import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { useApplication } from '../../application/application';
import { useJournal } from '../../application/journal-store';
import { changePin, disableLock, enableBiometrics, enableLock } from '../../application/lock/configure-lock';
import { updateSettings } from '../../application/update-settings';
import { LOCK_TIMEOUTS_SEC, type Settings } from '../../domain/settings';
import { formatCount } from '../../domain/text/format-quantity';
import { ListCard } from '../../shared/components/card';
import { ListRow, SwitchRow } from '../../shared/components/list-row';
import { Text } from '../../shared/components/text';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { useFeedback } from '../../shared/overlays/feedback';
import { OptionSheet } from '../../shared/overlays/option-sheet';
import { PinSetup } from '../lock/pin-setup';
import { useBiometricEnrollment } from '../lock/use-biometric-enrollment';
import { usePinConfirmation } from '../lock/use-pin-confirmation';

const SAVE_PIN_ERROR = {
  title: 'Couldn’t save your PIN',
  message: 'Nothing was changed. Try again, or restart your phone.',
};

function formatTimeout(timeoutSec: number): string {
  return timeoutSec === 0 ? 'Immediately' : formatCount(timeoutSec / 60, 'minute');
}

export function LockSettingsCard(): ReactElement {
  const application = useApplication();
  const { showToast } = useFeedback();
  const confirmPin = usePinConfirmation();
  const { lockEnabled, biometricEnabled, lockTimeoutSec } = useJournal((journal) => journal.settings);
  const isEnrolled = useBiometricEnrollment();
  const [openOverlay, setOpenOverlay] = useState<'pin-setup' | 'timeout' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);

  async function openPinSetup(): Promise<void> {
    if (await confirmPin()) setOpenOverlay('pin-setup');
  }

  const savePin = useAsyncAction(async (pin: string) => {
    await (lockEnabled ? changePin : enableLock)(application, pin).finally(closeOverlay);
    showToast(lockEnabled ? 'PIN changed' : 'App lock is on');
  }, SAVE_PIN_ERROR);

  const turnLockOff = useAsyncAction(async () => {
    if (!(await confirmPin())) return;
    await disableLock(application);
    showToast('App lock is off');
  });

  const setBiometricEnabled = useAsyncAction((isOn: boolean) =>
    isOn ? enableBiometrics(application) : updateSettings(application, { biometricEnabled: false }),
  );

  const setTimeoutSec = useAsyncAction((timeoutSec: Settings['lockTimeoutSec']) =>
    updateSettings(application, { lockTimeoutSec: timeoutSec }),
  );

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="lock"
          title="Lock with a PIN"
          isOn={lockEnabled}
          onChange={(isOn) => (isOn ? openPinSetup() : turnLockOff.run())}
        />
        {lockEnabled && isEnrolled && (
          <SwitchRow
            icon="fingerprint"
            title="Unlock with biometrics"
            isOn={biometricEnabled}
            onChange={setBiometricEnabled.run}
          />
        )}
        {lockEnabled && (
          <ListRow
            icon="timer"
            title="Lock after"
            trailing={formatTimeout(lockTimeoutSec)}
            onPress={() => setOpenOverlay('timeout')}
          />
        )}
        {lockEnabled && <ListRow icon="pin" title="Change PIN" onPress={openPinSetup} />}
      </ListCard>
      {lockEnabled && Platform.OS === 'android' && (
        <Text variant="caption" color="textTertiary">
          Screenshots are blocked while the lock is on.
        </Text>
      )}
      {openOverlay === 'pin-setup' && (
        <PinSetup
          title={lockEnabled ? 'Choose a new PIN' : 'Choose a PIN'}
          onSave={savePin.run}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'timeout' && (
        <OptionSheet
          title="Lock after leaving the app"
          options={LOCK_TIMEOUTS_SEC.map((value) => ({ value, label: formatTimeout(value) }))}
          value={lockTimeoutSec}
          onChange={setTimeoutSec.run}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
