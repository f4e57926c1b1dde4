export interface SharedFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface Sharing {
  /** Resolves when the share sheet closes, whether or not the user saved the file. */
  shareFile(file: SharedFile): Promise<void>;
  /**
   * Copies the file to a directory that the user picks, replacing a file of the same name. Null on iOS, whose share
   * sheet has "Save to Files".
   */
  saveToDevice: ((file: SharedFile) => Promise<'saved' | 'cancelled'>) | null;
}
