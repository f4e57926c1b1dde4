import type { SharedFile, Sharing } from '../../src/infrastructure/services/sharing';

export class FakeSharing implements Sharing {
  readonly sharedFiles: SharedFile[] = [];
  readonly savedFiles: SharedFile[] = [];

  /** `onSend` is called for each shared or saved file, so that the preview can download it. */
  constructor(private readonly onSend?: (file: SharedFile) => void) {}

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
    this.onSend?.(file);
  }

  /** Assign null to simulate iOS. */
  saveToDevice: Sharing['saveToDevice'] = async (file) => {
    this.savedFiles.push(file);
    this.onSend?.(file);
    return 'saved';
  };
}
