import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import type { Files, NamedFile } from '../files';

// Another app can still be reading a file after the share sheet has closed.
const RETENTION_MS = 60 * 60 * 1000;

function deleteExpiredFiles(directory: Directory): void {
  for (const entry of directory.list()) {
    const isExpired =
      entry instanceof File && (entry.lastModified ?? 0) < Date.now() - RETENTION_MS;
    if (isExpired) entry.delete();
  }
}

async function writeCacheFile({ name, content }: NamedFile): Promise<File> {
  const directory = new Directory(Paths.cache, 'outgoing');
  directory.create({ idempotent: true });
  deleteExpiredFiles(directory);
  // The name becomes part of a URI, where "/", "#", "%" and "?" have a meaning.
  const file = new File(directory, name.replace(/[^\w.-]+/g, '-'));
  file.create({ overwrite: true });
  await file.write(content);
  return file;
}

export const expoFiles: Files = {
  async shareFile(file) {
    if (!(await Sharing.isAvailableAsync())) return false;
    const { uri } = await writeCacheFile(file);
    await Sharing.shareAsync(uri, { mimeType: file.mimeType, dialogTitle: file.name });
    return true;
  },

  async openFile(file) {
    const cacheFile = await writeCacheFile(file);
    // `preview` rejects when no viewer handles the type.
    return cacheFile.preview({ mimeType: file.mimeType }).then(
      () => true,
      () => false,
    );
  },

  createUploadPart: writeCacheFile,
};
