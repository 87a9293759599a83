import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from './types';

export const SHARED_FILES_DIRECTORY = 'SharedFiles';

/** Keeps the file afterwards: on Android the receiving app may read it after the sheet closes. */
export async function shareFile({ fileName, mimeType, content }: SharedFile) {
  const file = new File(Paths.cache, SHARED_FILES_DIRECTORY, fileName);
  file.create({ intermediates: true, overwrite: true });
  await file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}
