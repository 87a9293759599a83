import type { Locator } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 700;
const MOVE_STEP_COUNT = 20;
const MOVE_STEP_DURATION_MS = 16;

interface Point {
  x: number;
  y: number;
}

/** Long-presses `source`, then moves the touch to the center of `target`. */
export async function dragElement(source: Locator, target: Locator) {
  const start = await findTouchPoint(source);
  await dispatchTouch(source, start, await getCenter(target), LONG_PRESS_DURATION_MS);
}

/** Moves a touch from the center of `element` by an offset in points. */
export async function swipeElement(element: Locator, { x = 0, y = 0 }: Partial<Point>) {
  const start = await findTouchPoint(element);
  await dispatchTouch(element, start, { x: start.x + x, y: start.y + y }, 0);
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

async function dispatchTouch(element: Locator, start: Point, end: Point, holdDurationMs: number) {
  const page = element.page();
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(holdDurationMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const progress = step / MOVE_STEP_COUNT;
    const x = start.x + (end.x - start.x) * progress;
    const y = start.y + (end.y - start.y) * progress;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
    await page.waitForTimeout(MOVE_STEP_DURATION_MS);
  }
  await page.waitForTimeout(holdDurationMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
