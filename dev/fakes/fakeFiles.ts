import type { Files, NamedFile } from '../../src/device/files';

/** Records the files that the app hands to other apps. */
export class FakeFiles implements Files {
  readonly sharedFiles: NamedFile[] = [];
  readonly openedFiles: NamedFile[] = [];
  /** False simulates a phone without a share sheet or viewer. */
  hasApps = true;

  async shareFile(file: NamedFile): Promise<boolean> {
    this.sharedFiles.push(file);
    return this.hasApps;
  }

  async openFile(file: NamedFile): Promise<boolean> {
    this.openedFiles.push(file);
    return this.hasApps;
  }

  async createUploadPart({ name, mimeType, content }: NamedFile): Promise<Blob> {
    return new File([content], name, { type: mimeType });
  }
}
