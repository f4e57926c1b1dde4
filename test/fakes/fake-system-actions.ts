import type { SystemActions } from '../../src/infrastructure/services/system-actions';

export class FakeSystemActions implements SystemActions {
  readonly openedUrls: string[] = [];
  appSettingsOpenCount = 0;
  clipboardText = '';

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }
}
