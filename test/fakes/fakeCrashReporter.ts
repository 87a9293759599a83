import type { CrashReporter, SyncFailure } from '@/services/types';

export function createFakeCrashReporter() {
  return {
    setUserId: jest.fn((_userId: string | null) => {}),
    reportError: jest.fn((_error: unknown) => {}),
    reportSyncFailure: jest.fn((_failure: SyncFailure) => {}),
  } satisfies CrashReporter;
}
