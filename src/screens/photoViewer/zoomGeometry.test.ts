import { calculateContainedSize, clampZoom, scaleZoom } from './zoomGeometry';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };
const IDENTITY_ZOOM = { scale: 1, x: 0, y: 0 };

test.each([
  [2, { width: 400, height: 200 }],
  [0.25, { width: 200, height: 800 }],
])('fits a photo with the aspect ratio %f', (aspectRatio, expected) => {
  expect(calculateContainedSize(VIEWPORT, aspectRatio)).toEqual(expected);
});

test('keeps the focal point fixed while scaling', () => {
  expect(scaleZoom(IDENTITY_ZOOM, 2, { x: 300, y: 350 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

test.each([
  [0.5, 1],
  [20, 5],
])('limits a scale of %f to %i', (factor, expected) => {
  expect(scaleZoom(IDENTITY_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expected);
});

test('moves a photo only along an axis on which it overflows', () => {
  const zoom = clampZoom({ scale: 2, x: 900, y: 900 }, { width: 400, height: 200 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
