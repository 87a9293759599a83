import type { ApiClient } from '@/api/client';
import { hasErrorCode, NetworkError } from '@/api/errors';
import type { DeleteAccountRequest } from '@/api/schema';

export const DELETION_CONFIRMATION = 'DELETE';

/**
 * Deletes the account on the server. A deleted account and an expired session both respond with
 * 401, so `setIsPending(true)` records which one it is for as long as the outcome is unknown.
 */
export function createAccountDeletion(
  api: ApiClient,
  setIsPending: (isPending: boolean) => Promise<void>,
) {
  let isInFlight = false;

  async function sendDeletion(body: DeleteAccountRequest) {
    // Proves that the session is valid, so that a later 401 can only mean a completed deletion.
    await api.GET('/me');
    await setIsPending(true);
    try {
      await api.DELETE('/me', { body });
    } catch (error) {
      if (!(error instanceof NetworkError)) {
        await setIsPending(false);
        throw error;
      }
      // Either the request or its response was lost. A repeat deletes the account or gets the 401.
      await api.DELETE('/me', { body }).catch(ignoreUnauthenticatedError);
    }
  }

  return {
    async requestDeletion(deleteReviews: boolean) {
      isInFlight = true;
      try {
        await sendDeletion({ confirmation: DELETION_CONFIRMATION, deleteReviews });
      } finally {
        isInFlight = false;
      }
    },

    /** Call after any proof that the account still exists. */
    async clearPendingDeletion() {
      if (!isInFlight) await setIsPending(false);
    },
  };
}

function ignoreUnauthenticatedError(error: unknown) {
  if (!hasErrorCode(error, 'unauthenticated')) throw error;
}
