import type { PickResult, PickedFile, Pickers } from '../../src/infrastructure/services/pickers';

export class FakePickers implements Pickers {
  isCameraDenied = false;
  isPhotoLibraryDenied = false;
  pendingPhotos: PickedFile[] = [];
  /** Supplies the user's selection. An empty array means that the user cancelled. */
  chooseFiles: (mimeTypes: readonly string[], allowsMultiple: boolean) => Promise<PickedFile[]> = async () => [];

  async takePhoto(): Promise<PickResult> {
    if (this.isCameraDenied) return { status: 'denied' };
    return this.pickFiles({ mimeTypes: ['image/*'], allowsMultiple: false });
  }

  async pickPhotos(): Promise<PickResult> {
    if (this.isPhotoLibraryDenied) return { status: 'denied' };
    return this.pickFiles({ mimeTypes: ['image/*'], allowsMultiple: true });
  }

  async pickFiles(options: { mimeTypes: readonly string[]; allowsMultiple: boolean }): Promise<PickResult> {
    const files = await this.chooseFiles(options.mimeTypes, options.allowsMultiple);
    return files.length > 0 ? { status: 'picked', files } : { status: 'cancelled' };
  }

  async getPendingPhotos(): Promise<PickedFile[]> {
    return this.pendingPhotos.splice(0);
  }
}
