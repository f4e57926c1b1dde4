import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useApplication } from '../../application/application';
import { cancelPinConfirmation, submitPinConfirmation } from '../../application/lock/pin-confirmation';
import { Button } from '../../shared/components/button';
import { useBackButton } from '../../shared/hooks/use-back-button';
import { LockLayer } from './lock-layer';
import { PinChallenge } from './pin-challenge';

const TITLE = 'Confirm with your PIN';

export function PinConfirmationPrompt(): ReactElement {
  const application = useApplication();
  const cancel = (): void => cancelPinConfirmation(application);
  useBackButton(cancel);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <LockLayer label={TITLE} onEscape={cancel}>
      <PinChallenge title={TITLE} onSubmit={(pin) => submitPinConfirmation(application, pin)}>
        <Button label="Cancel" variant="link" onPress={cancel} />
      </PinChallenge>
    </LockLayer>
  );
}
