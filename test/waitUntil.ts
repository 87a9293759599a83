import { setImmediate } from 'node:timers/promises';

const MAX_ATTEMPT_COUNT = 1000;

/** Retries `assertion` once per event loop iteration. It works with real and fake timers. */
export async function waitUntil(assertion: () => unknown) {
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    try {
      await assertion();
      return;
    } catch {
      await setImmediate();
    }
  }
  await assertion();
}
