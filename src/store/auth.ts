import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import { unwrapData, type ApiClients } from '@/api/client';
import { userSchema } from '@/api/recordSchemas';
import type { AuthResponse, SignInRequest, SignUpRequest, User } from '@/api/schema';
import { useAppContext } from '@/AppProvider';
import type { AuthTokens } from '@/services/types';
import { createMutex } from '@/storage/mutex';
import { openTable } from '@/storage/table';
import type { AccountDependencies } from '@/sync/accountScope';
import { reportSyncError } from '@/sync/environment';

import { createAccountDeletion } from './accountDeletion';
import type { AccountSwitcher } from './activeAccount';

const RECORD_KEY = 'state';

const authStateSchema = z.object({
  status: z.enum(['restoring', 'signedOut', 'guest', 'member']),
  user: userSchema.nullable(),
  signOutReason: z.enum(['sessionExpired', 'accountDeleted']).nullable(),
  /** A request to delete the account was sent, and its outcome is unknown. */
  isDeletionPending: z.boolean().default(false),
});

type AuthState = z.infer<typeof authStateSchema>;
type SignOutReason = AuthState['signOutReason'];

const SIGNED_OUT_STATE: AuthState = {
  status: 'signedOut',
  user: null,
  signOutReason: null,
  isDeletionPending: false,
};

export function createAuthStore(
  { services, api, publicApi, tokenManager, sharedNamespace }: AccountDependencies & ApiClients,
  { openAccount, closeAccount }: AccountSwitcher,
) {
  const { tokenStore } = services;
  const table = openTable(sharedNamespace, { name: 'auth', version: 1, schema: authStateSchema });
  const state = createStore<AuthState>(() => ({ ...SIGNED_OUT_STATE, status: 'restoring' }));
  const runExclusive = createMutex();
  const { requestDeletion, clearPendingDeletion } = createAccountDeletion(
    api,
    setIsDeletionPending,
  );

  const reportError = (error: unknown) => reportSyncError(services.crashReporter, error);

  async function saveState(changes: Partial<AuthState>) {
    state.setState(changes);
    await table.writeRecord(RECORD_KEY, state.getState()).catch(reportError);
  }

  async function openGuestAccount(nextState: AuthState) {
    await table.writeRecord(RECORD_KEY, nextState).catch(reportError);
    await openAccount(null, () => state.setState(nextState));
  }

  function openMemberAccount(user: User, tokens: AuthTokens, isDeletionPending = false) {
    const member = {
      userId: user.id,
      tokens,
      onTokensRefreshed: tokenStore.saveTokens,
      onRefreshRejected: () =>
        signOut(state.getState().isDeletionPending ? 'accountDeleted' : 'sessionExpired'),
    };
    return openAccount(member, () =>
      state.setState({ ...createMemberState(user), isDeletionPending }),
    );
  }

  /** Opens the stored session without a request, so that the app starts offline. */
  async function restoreSession() {
    const storedState = await table.readRecord(RECORD_KEY).catch(reportError);
    const user = storedState?.user;
    const tokens = user && (await tokenStore.loadTokens().catch(reportError));
    if (user && tokens) return openMemberAccount(user, tokens, storedState.isDeletionPending);

    const status = storedState?.status === 'guest' ? 'guest' : 'signedOut';
    const isExpired = user || storedState?.signOutReason === 'sessionExpired';
    const signOutReason = isExpired ? 'sessionExpired' : null;
    await openAccount(null, () => state.setState({ status, user: null, signOutReason }));
  }

  function startSession({ user, accessToken, refreshToken }: AuthResponse) {
    return runExclusive(async () => {
      // If interrupted, the new tokens must not be restored as those of the previous member.
      await table.removeRecords([RECORD_KEY]);
      await tokenStore.saveTokens({ accessToken, refreshToken });
      await table.writeRecord(RECORD_KEY, createMemberState(user));
      await openMemberAccount(user, { accessToken, refreshToken });
    });
  }

  /** Deletes the member's data from the device, except after `sessionExpired`. Works offline. */
  function signOut(signOutReason: SignOutReason = null) {
    return runExclusive(async () => {
      const refreshToken = tokenManager.getTokens()?.refreshToken;
      if (!refreshToken) return;
      if (signOutReason === null) {
        publicApi.POST('/auth/signout', { body: { refreshToken } }).catch(reportError);
      }
      const cleanupTasks = [
        closeAccount({ shouldClear: signOutReason !== 'sessionExpired' }),
        tokenStore.clearTokens(),
        services.reminders.replaceReminders([]),
        services.clearImageCache(),
      ];
      await Promise.all(cleanupTasks.map((task) => task.catch(reportError)));
      await openGuestAccount({ ...SIGNED_OUT_STATE, signOutReason });
    });
  }

  /** Stores a user that the server returned. */
  function updateUser(user: User) {
    return runExclusive(async () => {
      const currentUser = state.getState().user;
      if (currentUser?.id !== user.id || shallow(currentUser, user)) return;
      await saveState({ user });
    });
  }

  function setIsDeletionPending(isDeletionPending: boolean) {
    return runExclusive(async () => {
      if (state.getState().isDeletionPending === isDeletionPending) return;
      await saveState({ isDeletionPending });
    });
  }

  return {
    state,
    startSession,
    signOut,
    updateUser,
    restoreSession: () => runExclusive(restoreSession),
    suspendSession: () => runExclusive(() => closeAccount({ shouldClear: false })),
    continueAsGuest: () =>
      runExclusive(() => openGuestAccount({ ...SIGNED_OUT_STATE, status: 'guest' })),
    signIn: (body: SignInRequest) =>
      unwrapData(publicApi.POST('/auth/signin', { body })).then(startSession),
    signUp: (body: SignUpRequest) =>
      unwrapData(publicApi.POST('/auth/signup', { body })).then(startSession),

    /** Deletes the account, then signs out and clears the device. Needs a connection. */
    deleteAccount: ({ deleteReviews }: { deleteReviews: boolean }) =>
      requestDeletion(deleteReviews).then(() => signOut('accountDeleted')),

    /** Fetches the display name and the editor flag again. Never rejects. */
    async refreshUser() {
      if (!state.getState().user) return;
      await unwrapData(api.GET('/me')).then(updateUser).then(clearPendingDeletion, reportError);
    },
  };
}

function createMemberState(user: User): AuthState {
  return { ...SIGNED_OUT_STATE, status: 'member', user };
}

export function useAuth(): AuthState {
  return useStore(useAppContext().auth.state);
}
