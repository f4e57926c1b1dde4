import { type Application, defineSingleton } from '../application';
import { runWithSystemUi } from '../system-ui';

const getPromptState = defineSingleton(() => ({ isOpen: false }));

export function checkBiometricEnrollment(application: Application): Promise<boolean> {
  return application.services.biometrics.isEnrolled().catch(() => false);
}

/** Resolves to true on a match. A second call while the prompt is open would cancel it on Android, so it is refused. */
export async function promptForBiometrics(application: Application): Promise<boolean> {
  const promptState = getPromptState(application);
  if (promptState.isOpen) return false;
  promptState.isOpen = true;
  try {
    return await runWithSystemUi(application, () => application.services.biometrics.authenticate());
  } catch {
    return false;
  } finally {
    promptState.isOpen = false;
  }
}
