import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { ApiError, NetworkError } from '@/api/errors';
import type { TokenManager } from '@/api/tokenManager';
import type { CrashReporter, DeviceServices } from '@/services/types';
import { StorageError, type Namespace } from '@/storage/namespace';

import type { Connectivity } from './connectivity';

/** What the queues and collections of one account share. */
export interface SyncEnvironment {
  /** Null for a guest. */
  userId: string | null;
  namespace: Namespace;
  /** Aborts when the account is closed. */
  signal: AbortSignal;
  services: DeviceServices;
  api: ApiClient;
  transferApi: ApiClient;
  tokenManager: TokenManager;
  queryClient: QueryClient;
  connectivity: Connectivity;
}

/** Reports a failed call by route template and status only. Being offline or full is no fault. */
export function reportSyncError(crashReporter: CrashReporter, error: unknown) {
  if (error instanceof ApiError) {
    crashReporter.reportSyncFailure({ route: error.route, status: error.status });
  } else if (!(error instanceof NetworkError || error instanceof StorageError)) {
    crashReporter.reportError(error);
  }
}

export function requireUserId({ userId }: SyncEnvironment): string {
  if (userId === null) throw new Error('This operation requires a member, but userId is null');
  return userId;
}
