export interface SpreadsheetFile {
  name: string;
  /** Null when the file is larger than `maxByteCount`, and was therefore not read. */
  content: Uint8Array<ArrayBuffer> | null;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. Rejects when the file cannot be read. */
  pickSpreadsheet(maxByteCount: number): Promise<SpreadsheetFile | null>;
}
