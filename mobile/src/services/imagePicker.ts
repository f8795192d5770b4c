export type PickedImage = {
  /** A local address, for a preview. */
  uri: string;
  /** The value that the platform's FormData sends as a file. On a phone it is `{ uri, name, type }`. */
  file: object;
  byteCount: number | undefined;
};

export type ImagePicker = {
  /** Opens the photo library. Resolves with null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
};
