import { printToFileAsync } from 'expo-print';

import { expoPrinting } from './printing';

const mockDeletedUris: string[] = [];

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    bytes: async () => Uint8Array.of(1, 2, 3),
    delete: () => mockDeletedUris.push(uri),
  })),
}));

it("passes iOS the page margins, and keeps Android's font size setting out", async () => {
  await expoPrinting.createPdf('<p>Invoice</p>');
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Invoice</p>',
    margins: { top: 48, right: 48, bottom: 48, left: 48 },
    textZoom: 100,
  });
});

it('returns the bytes and deletes the temporary file', async () => {
  mockDeletedUris.length = 0;
  expect(await expoPrinting.createPdf('<p>Invoice</p>')).toEqual(Uint8Array.of(1, 2, 3));
  expect(mockDeletedUris).toEqual(['file:///cache/Print/1.pdf']);
});
