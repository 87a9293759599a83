import type { AuthTokens } from '@/services/types';

import { ApiError, NetworkError } from './errors';
import type { Transport } from './transport';

/** One sign-in's tokens, with the handlers for their rotation and rejection. */
export interface ApiSession {
  tokens: AuthTokens;
  onTokensRefreshed: (tokens: AuthTokens) => Promise<void>;
  onRefreshRejected: () => Promise<void>;
}

/** Authorizes requests with the current session, and refreshes its tokens after a 401. */
export function createTokenManager(requestTokens: (refreshToken: string) => Promise<AuthTokens>) {
  let currentSession: ApiSession | null = null;
  const pendingRefreshes = new Map<ApiSession, Promise<void>>();

  // Keeps a reply for one account from reaching, or starting a request for, the next account.
  function assertCurrentSession(session: ApiSession) {
    if (session !== currentSession) throw new NetworkError('The session ended during the request');
  }

  async function rotateTokens(session: ApiSession) {
    try {
      const { accessToken, refreshToken } = await requestTokens(session.tokens.refreshToken);
      assertCurrentSession(session);
      // Persist first: using the new tokens invalidates the stored refresh token.
      await session.onTokensRefreshed({ accessToken, refreshToken });
      session.tokens = { accessToken, refreshToken };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.status !== 401) {
        // The caller would read an ApiError as the server's refusal of its own request.
        throw new NetworkError(`The token refresh got status ${error.status}`, { cause: error });
      }
      if (session === currentSession) await session.onRefreshRejected();
      throw error;
    }
  }

  /** Concurrent callers share one request. */
  async function refreshTokens() {
    const session = currentSession;
    if (!session) return;
    if (!pendingRefreshes.has(session)) {
      const refresh = rotateTokens(session).finally(() => pendingRefreshes.delete(session));
      pendingRefreshes.set(session, refresh);
    }
    await pendingRefreshes.get(session);
    assertCurrentSession(session);
  }

  async function sendWithToken(transport: Transport, request: Request, session: ApiSession) {
    request.headers.set('Authorization', `Bearer ${session.tokens.accessToken}`);
    const response = await transport(request);
    assertCurrentSession(session);
    return response;
  }

  function authorizeTransport(transport: Transport): Transport {
    return async (request) => {
      const session = currentSession;
      if (!session) return transport(request);

      const { tokens } = session;
      const retryRequest = request.clone();
      const response = await sendWithToken(transport, request, session);
      if (response.status !== 401) return response;
      if (session.tokens === tokens) await refreshTokens();
      return sendWithToken(transport, retryRequest, session);
    };
  }

  return {
    authorizeTransport,
    refreshTokens,
    getTokens: () => currentSession?.tokens ?? null,
    setSession(session: ApiSession | null) {
      currentSession = session;
    },
  };
}

export type TokenManager = ReturnType<typeof createTokenManager>;
