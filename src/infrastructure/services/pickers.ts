export interface PickedFile {
  uri: string;
  name: string;
  /** The size that the picker reports for the source, or null when unknown. The copied bytes are authoritative. */
  sizeBytes: number | null;
}

export type PickResult = { status: 'picked'; files: PickedFile[] } | { status: 'cancelled' } | { status: 'denied' };

export interface Pickers {
  takePhoto(): Promise<PickResult>;
  pickPhotos(maxCount: number): Promise<PickResult>;
  pickFiles(options: { mimeTypes: readonly string[]; allowsMultiple: boolean }): Promise<PickResult>;
  /** Returns, once, the photos picked while Android had destroyed the activity. */
  getPendingPhotos(): Promise<PickedFile[]>;
}
