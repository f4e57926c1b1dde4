export interface Biometrics {
  /** Resolves to true when a strong biometric is enrolled. */
  isEnrolled(): Promise<boolean>;
  /** Resolves to true on a match. The device passcode is never accepted. */
  authenticate(): Promise<boolean>;
}
