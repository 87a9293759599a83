import type { PhotoPicker } from '@/services/types';

/** Opens the file chooser for both the camera and the library. */
export const browserPhotoPicker: PhotoPicker = {
  pickPhotos: (source, maxCount) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = source === 'library' && maxCount > 1;
      input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
      input.addEventListener('change', () => {
        const files = Array.from(input.files ?? []).slice(0, maxCount);
        resolve({ status: 'picked', uris: files.map((file) => URL.createObjectURL(file)) });
      });
      input.click();
    }),
};
