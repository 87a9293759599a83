import { randomUUID } from 'node:crypto';

import type { AuthResponse, HairProfile, User } from '@/api/schema';

import { createUser } from '../factories/users';
import { createErrorResponse, type FakeRequest, type RouteHandler, type Routes } from './server';

/** The password of every member that `addMember` creates. */
export const TEST_PASSWORD = 'correct horse battery';

interface Member {
  user: User;
  password: unknown;
  profile: unknown;
}

/** The auth and profile routes. */
export function createFakeAccounts() {
  const membersByEmail = new Map<unknown, Member>();
  const membersByAccessToken = new Map<unknown, Member>();
  const membersByRefreshToken = new Map<unknown, Member>();

  function issueTokens(member: Member): AuthResponse {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    membersByAccessToken.set(tokens.accessToken, member);
    membersByRefreshToken.set(tokens.refreshToken, member);
    return { ...tokens, user: member.user };
  }

  /** Wraps `handler` so that a request without a valid access token gets a 401. */
  function requireMember(handler: (request: FakeRequest, member: Member) => unknown): RouteHandler {
    return (request) => {
      const member = membersByAccessToken.get(request.accessToken);
      return member ? handler(request, member) : createErrorResponse(401, 'unauthenticated');
    };
  }

  const routes: Routes = {
    'POST /auth/signup': ({ body: { email, password, displayName } }) => {
      if (membersByEmail.has(email)) return createErrorResponse(409, 'email-taken');
      const user = createUser({ email: String(email), displayName: String(displayName) });
      const member = { user, password, profile: null };
      membersByEmail.set(email, member);
      return issueTokens(member);
    },
    'POST /auth/signin': ({ body }) => {
      const member = membersByEmail.get(body.email);
      const isValid = member && member.password === body.password;
      return isValid ? issueTokens(member) : createErrorResponse(401, 'invalid-credentials');
    },
    'POST /auth/refresh': ({ body }) => {
      const member = membersByRefreshToken.get(body.refreshToken);
      return member ? issueTokens(member) : createErrorResponse(401, 'unauthenticated');
    },
    'POST /auth/signout': ({ body }) => void membersByRefreshToken.delete(body.refreshToken),
    'GET /me': requireMember((_, member) => member.user),
    'GET /me/profile': requireMember((_, member) => member.profile),
    'PUT /me/profile': requireMember(({ body }, member) => {
      member.profile = body;
      return body;
    }),
  };

  return {
    routes,
    requireMember,
    addMember(user = createUser(), profile: HairProfile | null = null): User {
      membersByEmail.set(user.email, { user, profile, password: TEST_PASSWORD });
      return user;
    },
    createSession: (user: User) => issueTokens({ user, profile: null, password: TEST_PASSWORD }),
    expireAccessTokens: () => membersByAccessToken.clear(),
    revokeSessions() {
      membersByAccessToken.clear();
      membersByRefreshToken.clear();
    },
  };
}
