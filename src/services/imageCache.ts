import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { deleteIfExists } from './files';
import { SHARED_FILES_DIRECTORY } from './sharing';

// expo-camera and expo-image-picker leave their originals in the first two.
const TEMPORARY_DIRECTORIES = ['Camera', 'ImagePicker', SHARED_FILES_DIRECTORY];

export async function clearImageCache() {
  TEMPORARY_DIRECTORIES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
