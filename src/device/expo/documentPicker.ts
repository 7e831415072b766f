import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../documentPicker';

// Android's providers label a CSV file with any of the last three types.
const SPREADSHEET_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export const expoDocumentPicker: DocumentPicker = {
  async pickSpreadsheet(maxByteCount) {
    const { assets } = await getDocumentAsync({ type: SPREADSHEET_TYPES });
    const asset = assets?.[0];
    if (!asset) return null;
    // This is a copy in the cache. Its size is known, whereas `asset.size` can be missing.
    const file = new File(asset.uri);
    try {
      return { name: asset.name, content: file.size > maxByteCount ? null : await file.bytes() };
    } finally {
      file.delete();
    }
  },
};
