import type { DocumentPicker, SpreadsheetFile } from '../../src/device/documentPicker';

export interface ChosenFile {
  name: string;
  content: Uint8Array<ArrayBuffer>;
}

export class FakeDocumentPicker implements DocumentPicker {
  /** Null simulates a canceled picker. */
  chosenFile: ChosenFile | null = null;

  async pickSpreadsheet(maxByteCount: number): Promise<SpreadsheetFile | null> {
    const file = await this.chooseFile();
    return file && { ...file, content: file.content.length > maxByteCount ? null : file.content };
  }

  protected async chooseFile(): Promise<ChosenFile | null> {
    return this.chosenFile;
  }
}
