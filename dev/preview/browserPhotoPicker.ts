import type { PhotoPicker } from '@/services/types';

/** Opens the file chooser for the library, and for the camera unless the browser denies it. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'library') return chooseFiles(maxCount);
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'denied' ? { status: 'denied' } : chooseFiles(1);
  },
};

function chooseFiles(maxCount: number): ReturnType<PhotoPicker['pickPhotos']> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = maxCount > 1;
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const files = Array.from(input.files ?? []).slice(0, maxCount);
      resolve({ status: 'picked', uris: files.map((file) => URL.createObjectURL(file)) });
    });
    input.click();
  });
}
