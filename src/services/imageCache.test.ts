import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { clearImageCache } from './imageCache';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

test("clears expo-image's memory and disk caches", async () => {
  await clearImageCache();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test.each(['Camera/label.jpg', 'ImagePicker/original.jpg', 'SharedFiles/data.zip'])(
  'deletes %s from the cache directory',
  async (relativePath) => {
    const file = new File(Paths.cache, relativePath);
    file.create({ intermediates: true });

    await clearImageCache();

    expect(file.exists).toBe(false);
  },
);
