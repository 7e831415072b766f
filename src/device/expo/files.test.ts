import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { expoFiles } from './files';

jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(),
}));

const REPORT = { name: 'Report.csv', mimeType: 'text/csv', content: 'total\n19.44' };

function getSharedFile(): File {
  return new File(jest.mocked(Sharing.shareAsync).mock.lastCall?.[0] ?? '');
}

afterEach(() => jest.useRealTimers());

it('shares the latest content under the given name', async () => {
  await expoFiles.shareFile({ ...REPORT, content: 'an earlier, longer version' });
  await expoFiles.shareFile(REPORT);
  expect([getSharedFile().name, await getSharedFile().text()]).toEqual([
    'Report.csv',
    'total\n19.44',
  ]);
});

it('keeps a name with separators inside its directory', async () => {
  await expoFiles.shareFile({ ...REPORT, name: 'Invoice W/1#2.pdf' });
  expect(getSharedFile().uri).toMatch(/\/outgoing\/Invoice-W-1-2\.pdf$/);
});

it('deletes files that are older than an hour', async () => {
  await expoFiles.shareFile({ ...REPORT, name: 'Earlier.csv' });
  jest.useFakeTimers({ now: Date.now() + 61 * 60_000 });
  await expoFiles.shareFile(REPORT);
  expect(new Directory(Paths.cache, 'outgoing').list().map(({ name }) => name)).toEqual([
    'Report.csv',
  ]);
});

it('reports a phone that cannot share', async () => {
  jest.mocked(Sharing.isAvailableAsync).mockResolvedValueOnce(false);
  expect(await expoFiles.shareFile(REPORT)).toBe(false);
});

it('reports a phone without a viewer', async () => {
  jest.spyOn(File.prototype, 'preview').mockRejectedValueOnce(new Error('Unsupported'));
  expect(await expoFiles.openFile(REPORT)).toBe(false);
});
