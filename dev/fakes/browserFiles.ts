import type { NamedFile } from '../../src/device/files';
import { FakeFiles } from './fakeFiles';

/** Also downloads each file that a phone would share or open. */
export class BrowserFiles extends FakeFiles {
  override shareFile(file: NamedFile): Promise<boolean> {
    saveToDownloads(file);
    return super.shareFile(file);
  }

  override openFile(file: NamedFile): Promise<boolean> {
    saveToDownloads(file);
    return super.openFile(file);
  }
}

function saveToDownloads({ name, mimeType, content }: NamedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
