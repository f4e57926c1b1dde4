import { type PropsWithChildren, type ReactElement, createContext, use, useCallback, useMemo, useState } from 'react';

import { Button, type ButtonVariant } from '../components/button';
import { playHaptic } from '../haptics';
import { Dialog, type DialogContent } from './dialog';
import { PortalHost } from './portal';
import { Toast } from './toast';

export interface DialogAction<Value> {
  label: string;
  value: Value;
  variant?: ButtonVariant;
}

export interface DialogOptions<Value> extends DialogContent {
  actions: readonly DialogAction<Value>[];
  /** The label of the last button, which dismisses the dialog. */
  cancelLabel?: string;
}

export interface Feedback {
  /** Resolves to the value of the chosen action, or to null when the dialog is dismissed. */
  showDialog: <Value>(options: DialogOptions<Value>) => Promise<Value | null>;
  /** Reports a failed action in a dialog, with an error haptic. */
  showError: (title: string, message: string) => void;
  /** Confirms a completed action in a toast, with a success haptic. */
  showToast: (message: string) => void;
}

interface PendingDialog extends DialogContent {
  buttons: { label: string; variant?: ButtonVariant; onPress: () => void }[];
  dismiss: () => void;
}

const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires a FeedbackProvider');
  return feedback;
}

/** Hosts the sheets, dialogs and toasts of `children`. Dialogs are shown one at a time, in request order. */
export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const [dialogs, setDialogs] = useState<PendingDialog[]>([]);
  const [toastMessage, setToastMessage] = useState<string | null>(null);
  const hideToast = useCallback(() => setToastMessage(null), []);

  const feedback = useMemo<Feedback>(() => {
    function showDialog<Value>({
      actions,
      cancelLabel = 'Cancel',
      ...content
    }: DialogOptions<Value>): Promise<Value | null> {
      return new Promise((resolve) => {
        const closeDialog = (value: Value | null): void => {
          setDialogs((current) => current.filter((other) => other !== dialog));
          resolve(value);
        };
        const buttons = [...actions, { label: cancelLabel, value: null, variant: 'neutral' as const }].map(
          ({ label, variant, value }) => ({ label, variant, onPress: () => closeDialog(value) }),
        );
        const dialog: PendingDialog = { ...content, buttons, dismiss: () => closeDialog(null) };
        setDialogs((current) => [...current, dialog]);
      });
    }

    return {
      showDialog,
      showError(title, message) {
        playHaptic('error');
        void showDialog({ title, message, icon: 'error', tone: 'danger', actions: [], cancelLabel: 'OK' });
      },
      showToast(message) {
        playHaptic('success');
        setToastMessage(message);
      },
    };
  }, []);

  const [dialog] = dialogs;
  return (
    <FeedbackContext value={feedback}>
      <PortalHost>
        {children}
        {dialog && (
          <Dialog
            title={dialog.title}
            message={dialog.message}
            icon={dialog.icon}
            tone={dialog.tone}
            onClose={dialog.dismiss}
          >
            {dialog.buttons.map((button) => (
              <Button key={button.label} {...button} />
            ))}
          </Dialog>
        )}
      </PortalHost>
      {toastMessage !== null && <Toast key={toastMessage} message={toastMessage} onExpire={hideToast} />}
    </FeedbackContext>
  );
}
