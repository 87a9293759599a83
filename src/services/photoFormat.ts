/** The longest side, in pixels. */
export const MAX_PHOTO_DIMENSION = 1600;

export const JPEG_QUALITY = 0.85;
