import type { ScreenProtection } from '../../src/infrastructure/services/screen-protection';

export class FakeScreenProtection implements ScreenProtection {
  isEnabled = false;

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }
}
