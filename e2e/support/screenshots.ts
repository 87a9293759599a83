import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';

const IDLE_DURATION_MS = 350;
// Skeletons and the scan line animate without end.
const ANIMATION_TIMEOUT_MS = 2500;

/** Writes screenshots/<viewport width>/<name>.png once fonts, images and animations are done. */
export async function saveScreenshot(page: Page, name: string) {
  await page.evaluate(waitForRendering, {
    idleDurationMs: IDLE_DURATION_MS,
    timeoutMs: ANIMATION_TIMEOUT_MS,
  });
  const directory = path.join(ROOT_DIRECTORY, 'screenshots', String(page.viewportSize()?.width));
  await page.screenshot({ path: path.join(directory, `${name}.png`), animations: 'disabled' });
}

// Runs in the page. Reanimated animates by changing inline styles, which the observer sees.
async function waitForRendering(options: { idleDurationMs: number; timeoutMs: number }) {
  const startTime = performance.now();
  let lastMutationTime = startTime;
  const observer = new MutationObserver(() => (lastMutationTime = performance.now()));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (
    performance.now() - lastMutationTime < options.idleDurationMs &&
    performance.now() - startTime < options.timeoutMs
  ) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();

  await document.fonts.ready;
  const images = Array.from(document.images, (image) => Object.assign(image, { loading: 'eager' }));
  await Promise.allSettled(images.map((image) => image.decode()));
}
