export type SharedFile = {
  /** With its extension, and without a directory. */
  name: string;
  mimeType: string;
  /** The file's type on iOS. */
  uniformTypeIdentifier: string;
  text: string;
};

export type FileSharer = {
  /** Opens the system's share sheet for `file`. A copy stays on the phone, for the receiving app to read. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` has left. */
  deleteSharedFiles(): Promise<void>;
};
