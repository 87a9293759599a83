import { createStore } from 'zustand/vanilla';

import { clearQueries, restartQueries } from '@/api/queryClient';
import type { ApiSession, TokenManager } from '@/api/tokenManager';
import {
  createAccountScope,
  type AccountDependencies,
  type AccountScope,
} from '@/sync/accountScope';

/** Holds the current account's scope and the feature stores that `createStores` builds on it. */
export function createActiveAccount<TStores>(
  dependencies: AccountDependencies & { tokenManager: TokenManager },
  createStores: (scope: AccountScope) => TStores,
) {
  const { services, tokenManager, queryClient } = dependencies;
  const state = createStore(() => createAccount(null));

  function createAccount(userId: string | null) {
    const scope = createAccountScope(dependencies, userId);
    return { scope, stores: createStores(scope) };
  }

  async function closeAccount({ shouldClear }: { shouldClear: boolean }) {
    tokenManager.setSession(null);
    await state.getState().scope.close({ shouldClear });
  }

  /**
   * Loads the member's data, or the guest's for null, then switches to it. `onOpened` runs in the
   * same tick as the switch, so that no render pairs one account's user with another's stores.
   */
  async function openAccount(
    member: (ApiSession & { userId: string }) | null,
    onOpened: () => void,
  ) {
    const wasGuest = state.getState().scope.userId === null;
    await closeAccount({ shouldClear: false });
    tokenManager.setSession(member);
    const account = createAccount(member?.userId ?? null);
    await account.scope.loadData();

    services.crashReporter.setUserId(account.scope.userId);
    state.setState(account);
    onOpened();
    // A guest's results are public. Keeping them keeps the guest's screen mounted through sign-in.
    if (wasGuest) void restartQueries(queryClient, []);
    else clearQueries(queryClient);
    void account.scope.synchronizeData();
  }

  return { state, openAccount, closeAccount };
}

export type AccountSwitcher = Omit<ReturnType<typeof createActiveAccount>, 'state'>;
