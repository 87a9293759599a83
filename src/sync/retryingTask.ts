import { isRetryableError } from '@/api/errors';

import { reportSyncError, type SyncEnvironment } from './environment';

const FIRST_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Wraps background work. A failure is reported, and if `shouldRetry` accepts it, `task` runs again
 * with capped exponential backoff and jitter. Nothing runs after the account is closed.
 */
export function createRetryingTask(
  { signal, services }: SyncEnvironment,
  task: () => Promise<void>,
  shouldRetry: (error: unknown) => boolean = isRetryableError,
) {
  let retryCount = 0;
  let previousErrorText = '';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry() {
    if (signal.aborted) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    retryCount += 1;
    clearTimeout(timer);
    timer = setTimeout(() => void runTask(), delayMs * (0.5 + Math.random() / 2));
  }

  /** Never rejects. */
  async function runTask() {
    if (signal.aborted) return;
    clearTimeout(timer);
    try {
      await task();
      resetBackoff();
    } catch (error) {
      // A repeated failure is reported once, so that an outage does not flood the crash reporter.
      if (String(error) !== previousErrorText) reportSyncError(services.crashReporter, error);
      previousErrorText = String(error);
      if (shouldRetry(error)) scheduleRetry();
    }
  }

  function resetBackoff() {
    retryCount = 0;
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return { runTask, scheduleRetry, resetBackoff };
}
