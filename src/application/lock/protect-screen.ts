import type { Application } from '../application';

/** Hides the app in the task switcher, and returns a function that shows it again. */
export function protectScreen({ services }: Application): () => void {
  function setEnabled(isEnabled: boolean): void {
    // The app draws its own cover as well, so a native failure must not block it.
    services.screenProtection.setEnabled(isEnabled).catch(() => undefined);
  }

  setEnabled(true);
  return () => setEnabled(false);
}
