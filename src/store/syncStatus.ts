import { useStore } from 'zustand';

import { useAppContext, useStores } from '@/AppProvider';
import type { UnsentChange } from '@/sync/unsentChanges';

/** For display only. Never block a request on it: a successful request is what makes it true. */
export function useIsOnline(): boolean {
  return useStore(useAppContext().connectivity.state, (state) => state.isOnline);
}

/** The edits and photos that are waiting or have failed, all of which a sign-out would delete. */
export function useUnsentChanges(): UnsentChange[] {
  return useStore(useStores().unsentChanges.state).changes;
}
