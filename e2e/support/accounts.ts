import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { AuthResponse, HairProfile, paths, SignInRequest, User } from '@/api/schema';

import { getRunVariable } from './runEnvironment';

const PASSWORD = 'correct horse battery';

const DEFAULT_PROFILE: HairProfile = {
  curlPattern: '4C',
  porosity: 'high',
  density: 'high',
  thickness: 'medium',
  scalp: 'balanced',
  goals: ['moisture'],
  avoid: [],
  customAvoid: [],
};

export type ApiClient = Client<paths>;

export interface Account extends SignInRequest {
  user: User;
  /** Authenticated as this account, in a session that the app does not share. */
  api: ApiClient;
}

export interface MemberOptions {
  displayName?: string;
  /** Overrides of DEFAULT_PROFILE, or null for a member who has not completed profile setup. */
  profile?: Partial<HairProfile> | null;
}

/** Returns a typed client that throws on an error status. Without a token it is a guest. */
export function createApiClient(accessToken?: string): ApiClient {
  const client = createClient<paths>({
    baseUrl: getRunVariable('E2E_API_URL'),
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
  client.use({
    async onResponse({ request, response, schemaPath }) {
      if (response.ok) return;
      const body = await response.text();
      throw new Error(`${request.method} ${schemaPath} returned ${response.status}: ${body}`);
    },
  });
  return client;
}

export async function readData<Data>(resultPromise: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await resultPromise;
  if (data === undefined) throw new Error('The response has no body');
  return data;
}

export function createSession({ email, password }: SignInRequest): Promise<AuthResponse> {
  return readData(createApiClient().POST('/auth/signin', { body: { email, password } }));
}

export async function signIn({ email, password }: SignInRequest): Promise<Account> {
  const { user, accessToken } = await createSession({ email, password });
  return { email, password, user, api: createApiClient(accessToken) };
}

export async function createMember({
  displayName = 'Tester',
  profile = {},
}: MemberOptions = {}): Promise<Account> {
  const credentials = {
    email: `member-${randomUUID().slice(0, 8)}@example.com`,
    password: PASSWORD,
  };
  const { user, accessToken } = await readData(
    createApiClient().POST('/auth/signup', { body: { ...credentials, displayName } }),
  );
  const api = createApiClient(accessToken);
  if (profile) await api.PUT('/me/profile', { body: { ...DEFAULT_PROFILE, ...profile } });
  return { ...credentials, user, api };
}
