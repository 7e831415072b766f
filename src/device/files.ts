export interface NamedFile {
  /** What the receiving app shows, with its extension. */
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

/** Hands out files that the app created. Each method rejects when the file cannot be written. */
export interface Files {
  /** Opens the share sheet. Resolves to false when the phone cannot share. */
  shareFile(file: NamedFile): Promise<boolean>;
  /** Opens the platform's viewer. Resolves to false when the phone has none for the type. */
  openFile(file: NamedFile): Promise<boolean>;
  /** Returns a value for `FormData`. React Native cannot build a `Blob` from bytes. */
  createUploadPart(file: NamedFile): Promise<Blob>;
}
