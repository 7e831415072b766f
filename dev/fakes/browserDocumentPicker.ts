import { getDocumentAsync } from 'expo-document-picker';

import { type ChosenFile, FakeDocumentPicker } from './fakeDocumentPicker';

/** Opens the browser's file dialog. */
export class BrowserDocumentPicker extends FakeDocumentPicker {
  protected override async chooseFile(): Promise<ChosenFile | null> {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, content: new Uint8Array(await file.arrayBuffer()) } : null;
  }
}
