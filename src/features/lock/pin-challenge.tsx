import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useApplication } from '../../application/application';
import { type PinState, getPinStore, loadPinState, usePinState } from '../../application/lock/pin-store';
import type { PinVerdict } from '../../application/lock/verify-pin';
import { LOCKOUT_ATTEMPT_COUNT, formatCountdown, getLockoutDurationMs } from '../../domain/lock/lockout';
import { formatCount } from '../../domain/text/format-quantity';
import { Button } from '../../shared/components/button';
import { playHaptic } from '../../shared/haptics';
import { MessageScreen } from '../../shared/layout/message-screen';
import { PinEntry } from './pin-entry';

const STORAGE_PROBLEMS = {
  unavailable: {
    title: 'Couldn’t check your PIN',
    message: 'This phone’s secure storage didn’t respond. Nothing was deleted. Try again, or restart your phone.',
  },
  missing: {
    title: 'This phone lost your PIN',
    message:
      'It’s no longer in secure storage, so Daymark can’t check it. If a restart doesn’t help, erase all data and import a backup.',
  },
};

interface PinChallengeProps extends PropsWithChildren {
  title: string;
  onSubmit: (pin: string) => Promise<PinVerdict>;
}

/** Asks for the stored PIN, and shows the attempt limit and secure storage failures. `children` are its links. */
export function PinChallenge({ title, onSubmit, children }: PinChallengeProps): ReactElement {
  const application = useApplication();
  const pinState = usePinState();

  useEffect(() => {
    void loadPinState(application);
  }, [application]);

  async function submitPin(pin: string): Promise<void> {
    if ((await onSubmit(pin)) !== 'incorrect') return;
    playHaptic('error');
    AccessibilityInfo.announceForAccessibility(describeAttempts(getPinStore(application).getState()) ?? '');
  }

  if (pinState.status === 'unavailable' || pinState.status === 'missing') {
    return (
      <MessageScreen icon="lock" {...STORAGE_PROBLEMS[pinState.status]}>
        <Button label="Try again" onPress={() => loadPinState(application)} />
        {children}
      </MessageScreen>
    );
  }
  return (
    <PinEntry
      title={title}
      error={describeAttempts(pinState)}
      isDisabled={pinState.remainingLockoutMs > 0}
      onSubmit={submitPin}
    >
      {children}
    </PinEntry>
  );
}

function describeAttempts({ failedAttemptCount, remainingLockoutMs }: PinState): string | undefined {
  if (failedAttemptCount === 0) return undefined;
  if (remainingLockoutMs > 0) return `Too many wrong PINs. Try again in ${formatCountdown(remainingLockoutMs)}.`;
  if (failedAttemptCount >= LOCKOUT_ATTEMPT_COUNT) {
    return `Another wrong PIN means a wait of ${formatCountdown(getLockoutDurationMs(failedAttemptCount + 1))}.`;
  }
  return `Wrong PIN. ${formatCount(LOCKOUT_ATTEMPT_COUNT - failedAttemptCount, 'try', 'tries')} left before a wait.`;
}
