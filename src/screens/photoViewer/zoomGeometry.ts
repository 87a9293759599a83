const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A scale about the viewport's center, followed by a translation. */
export interface Zoom extends Point {
  scale: number;
}

/** Returns the largest size with `aspectRatio` that fits `viewport`. */
export function calculateContainedSize(viewport: Size, aspectRatio: number): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Changes the scale, and keeps the part of the photo at `focalPoint` where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale,
    x: focalX - ((focalX - zoom.x) * scale) / zoom.scale,
    y: focalY - ((focalY - zoom.y) * scale) / zoom.scale,
  };
}

/** Limits the translation to the part of the photo that overflows the viewport. */
export function clampZoom({ scale, x, y }: Zoom, photoSize: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (photoSize.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (photoSize.height * scale - viewport.height) / 2);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
