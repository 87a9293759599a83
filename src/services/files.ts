import type { Directory, File } from 'expo-file-system';

export function deleteIfExists(entry: File | Directory) {
  if (entry.exists) entry.delete();
}
