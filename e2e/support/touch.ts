import type { Locator } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 700;
const MOVE_STEP_COUNT = 20;
const MOVE_STEP_DURATION_MS = 16;
const PINCH_START_RADIUS = 40;

interface Point {
  x: number;
  y: number;
}

interface TouchPath {
  start: Point;
  end: Point;
}

/** Long-presses `source`, then moves the touch to the center of `target`. */
export async function dragElement(source: Locator, target: Locator) {
  const start = await findTouchPoint(source);
  await dispatchTouches(source, [{ start, end: await getCenter(target) }], LONG_PRESS_DURATION_MS);
}

/** Moves a touch from the center of `element` by an offset in points. */
export async function swipeElement(element: Locator, { x = 0, y = 0 }: Partial<Point>) {
  const start = await findTouchPoint(element);
  await dispatchTouches(element, [{ start, end: { x: start.x + x, y: start.y + y } }], 0);
}

/** Multiplies the distance between two touches around the center of `element` by `scale`. */
export async function pinchElement(element: Locator, scale: number) {
  const { x, y } = await findTouchPoint(element);
  const paths = [-PINCH_START_RADIUS, PINCH_START_RADIUS].map((offset) => ({
    start: { x: x + offset, y },
    end: { x: x + offset * scale, y },
  }));
  await dispatchTouches(element, paths, 0);
}

export async function doubleTapElement(element: Locator) {
  const point = await findTouchPoint(element);
  const session = await element.page().context().newCDPSession(element.page());
  const sendTap = () => [
    session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
    session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  ];
  // Sent together, because a round trip on a loaded machine can exceed the double-tap interval.
  await Promise.all([...sendTap(), ...sendTap()]);
}

async function findTouchPoint(element: Locator) {
  await element.scrollIntoViewIfNeeded();
  return getCenter(element);
}

async function getCenter(element: Locator): Promise<Point> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dispatchTouches(element: Locator, paths: TouchPath[], holdDurationMs: number) {
  const page = element.page();
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: paths.map(({ start }) => start),
  });
  await page.waitForTimeout(holdDurationMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const progress = step / MOVE_STEP_COUNT;
    const touchPoints = paths.map(({ start, end }) => ({
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    }));
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    await page.waitForTimeout(MOVE_STEP_DURATION_MS);
  }
  await page.waitForTimeout(holdDurationMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
