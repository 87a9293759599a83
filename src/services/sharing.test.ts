import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareFile } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareBytes(bytes: number[]) {
  const content = new Uint8Array(bytes).buffer;
  await shareFile({ fileName: 'data.zip', mimeType: 'application/zip', content });
  return new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));
}

test('opens the share sheet on a file with the given name and content', async () => {
  const sharedFile = await shareBytes([1, 2, 3]);

  expect(sharedFile.name).toBe('data.zip');
  expect([...(await sharedFile.bytes())]).toEqual([1, 2, 3]);
});

test('overwrites an earlier file of the same name', async () => {
  await shareBytes([1, 2, 3]);

  const sharedFile = await shareBytes([4]);

  expect([...(await sharedFile.bytes())]).toEqual([4]);
});
