export interface ScreenProtection {
  /** Hides the app's content in the task switcher. On Android it also blocks screenshots. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
