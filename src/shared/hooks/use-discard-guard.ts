import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { navigateBack } from '../layout/navigate-back';
import { useFeedback } from '../overlays/feedback';

interface DiscardGuard {
  /** Leaves the screen without asking, after a save or delete. */
  closeScreen: () => void;
  isClosing: boolean;
}

/** Asks for confirmation before the user leaves a form while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const { showDialog } = useFeedback();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isClosing, ({ data }) => {
    void showDialog({
      icon: 'edit',
      tone: 'warning',
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      actions: [{ label: 'Discard', value: true, variant: 'danger' }],
      cancelLabel: 'Keep editing',
    }).then((shouldDiscard) => {
      if (shouldDiscard) navigation.dispatch(data.action);
    });
  });

  // Navigation waits for the render that has released the guard.
  useEffect(() => {
    if (isClosing) navigateBack();
  }, [isClosing]);

  return { closeScreen: () => setIsClosing(true), isClosing };
}
