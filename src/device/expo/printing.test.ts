import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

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

it('applies the page margins once, and ignores the system font size', async () => {
  await expoPrinting.createPdf('<p>Invoice</p>');
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    Platform.OS === 'ios'
      ? {
          html: '<p>Invoice</p><style>@page { size: auto; margin: auto; }</style>',
          margins: { top: 48, right: 48, bottom: 48, left: 48 },
        }
      : { html: '<p>Invoice</p>', textZoom: 100 },
  );
});

it('returns the bytes and deletes the temporary file', async () => {
  mockDeletedUris.length = 0;
  expect(await expoPrinting.createPdf('<p>Invoice</p>')).toEqual(Uint8Array.of(1, 2, 3));
  expect(mockDeletedUris).toEqual(['file:///cache/Print/1.pdf']);
});
