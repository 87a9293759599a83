import { formatCount } from './format';

export const photosCopy = {
  add: 'Add a photo',
  adding: 'Adding your photo',
  takePhoto: 'Take a photo',
  chooseFromLibrary: 'Choose from library',
  denied: {
    camera:
      'Curlprint doesn’t have access to your camera. Allow it in Settings, or choose a photo from your library.',
    library: 'Curlprint doesn’t have access to your photos. Allow it in Settings to add one.',
  },
  openSettings: 'Open settings',
  describeUnreadable: (count: number) =>
    count === 1
      ? 'We couldn’t read one photo, so it wasn’t added. Try another.'
      : `We couldn’t read ${count} photos, so they weren’t added. Try others.`,
  describeExcess: (count: number) => `There wasn’t room for ${formatCount(count, 'more photo')}.`,
  describeLimit: (maxCount: number) =>
    `${maxCount} photos is the limit. Remove one to add another.`,
  formatPosition: (position: number, count: number) => `${position} of ${count}`,
  describePhoto: (index: number, count: number) => `Photo ${index + 1} of ${count}`,
  describeRemoval: (index: number) => `Remove photo ${index + 1}`,
  pending: 'Photo pending',
  failed: 'Photo didn’t upload',
  offline: 'Shows when you’re online',
  unavailable: 'Photo unavailable',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
