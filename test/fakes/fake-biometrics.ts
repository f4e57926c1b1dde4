import type { Biometrics } from '../../src/infrastructure/services/biometrics';

export const BIOMETRIC_OUTCOMES = ['not-enrolled', 'match', 'no-match', 'error'] as const;

export class FakeBiometrics implements Biometrics {
  outcome: (typeof BIOMETRIC_OUTCOMES)[number] = 'not-enrolled';
  promptCount = 0;

  async isEnrolled(): Promise<boolean> {
    return this.outcome !== 'not-enrolled';
  }

  async authenticate(): Promise<boolean> {
    this.promptCount += 1;
    if (this.outcome === 'error') throw new Error('biometric hardware is unavailable');
    return this.outcome === 'match';
  }
}
