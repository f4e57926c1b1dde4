import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../domain/lock/pin';
import { Button } from '../../shared/components/button';
import { playHaptic } from '../../shared/haptics';
import { useBackButton } from '../../shared/hooks/use-back-button';
import { Portal } from '../../shared/overlays/portal';
import { LockLayer } from './lock-layer';
import { PinEntry } from './pin-entry';

const CONFIRM_TITLE = 'Enter it again';
const MISMATCH_ERROR = 'The PINs didn’t match. Start again.';

interface PinSetupProps {
  title: string;
  /** Must not reject. */
  onSave: (pin: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for a new PIN twice. It is not a route, so that no link can reach it without the current PIN. */
export function PinSetup({ title, onSave, onClose }: PinSetupProps): ReactElement {
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  useBackButton(onClose);

  async function submitPin(pin: string): Promise<void> {
    if (pin === firstPin) return onSave(pin);
    const isFirstEntry = firstPin === null;
    setFirstPin(isFirstEntry ? pin : null);
    setHasMismatch(!isFirstEntry);
    if (!isFirstEntry) playHaptic('error');
    AccessibilityInfo.announceForAccessibility(isFirstEntry ? CONFIRM_TITLE : MISMATCH_ERROR);
  }

  return (
    <Portal>
      <LockLayer label={title} onEscape={onClose}>
        <PinEntry
          title={firstPin === null ? title : CONFIRM_TITLE}
          hint={
            firstPin === null
              ? `Use ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits.`
              : 'A forgotten PIN can’t be recovered.'
          }
          error={hasMismatch ? MISMATCH_ERROR : undefined}
          onSubmit={submitPin}
        >
          <Button label="Cancel" variant="link" onPress={onClose} />
        </PinEntry>
      </LockLayer>
    </Portal>
  );
}
