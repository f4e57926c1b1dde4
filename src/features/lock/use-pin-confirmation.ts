import { useCallback } from 'react';

import { useApplication } from '../../application/application';
import { requestPinConfirmation } from '../../application/lock/pin-confirmation';

/**
 * Returns a function that asks for the PIN. It resolves to true on the correct PIN, or at once while the lock is off,
 * and to false when the user cancels or the app locks. `LockGate` shows the prompt.
 */
export function usePinConfirmation(): () => Promise<boolean> {
  const application = useApplication();
  return useCallback(() => requestPinConfirmation(application), [application]);
}
