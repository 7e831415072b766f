import { getDocumentAsync } from 'expo-document-picker';

import { expoDocumentPicker } from './documentPicker';

const mockFile = { size: 3, bytes: jest.fn(), delete: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));

beforeEach(() => {
  jest.clearAllMocks();
  mockFile.bytes.mockResolvedValue(new Uint8Array([1, 2, 3]));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'book.csv', uri: 'file:///cache/1.csv', lastModified: 0 }],
  });
});

it('returns the name and the bytes of the chosen file', async () => {
  expect(await expoDocumentPicker.pickSpreadsheet(3)).toEqual({
    name: 'book.csv',
    content: new Uint8Array([1, 2, 3]),
  });
});

it('deletes the cached copy', async () => {
  await expoDocumentPicker.pickSpreadsheet(3);
  expect(mockFile.delete).toHaveBeenCalledTimes(1);
});

it('does not read a file above maxByteCount', async () => {
  expect(await expoDocumentPicker.pickSpreadsheet(2)).toEqual({ name: 'book.csv', content: null });
  expect(mockFile.bytes).not.toHaveBeenCalled();
});

it('returns null when the picker is canceled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await expoDocumentPicker.pickSpreadsheet(3)).toBeNull();
});
