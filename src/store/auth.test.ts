import { createTestContext, restartContext } from '@test/createTestContext';
import { createProfile, createUser } from '@test/factories/users';
import { TEST_PASSWORD } from '@test/fakeApi';
import { waitUntil } from '@test/waitUntil';

async function expireSessionWithUnsentEdit() {
  const user = createUser();
  const context = await createTestContext({ user });
  const editedProfile = createProfile({ curlPattern: '4C' });
  context.fakeApi.revokeSessions();
  await context.getStores().profile.saveProfile(editedProfile);
  await waitUntil(() => expect(context.auth.state.getState().status).toBe('signedOut'));
  return { context, user, editedProfile };
}

test('restores a member offline', async () => {
  const user = createUser();
  const context = await createTestContext({ user });

  context.setOnline(false);
  const { auth } = await restartContext(context);

  expect(auth.state.getState()).toMatchObject({ status: 'member', user });
});

test.each(['guest', 'signedOut'] as const)('restores the %s status', async (status) => {
  const { auth } = await restartContext(await createTestContext({ status }));

  expect(auth.state.getState().status).toBe(status);
});

test('asks to sign in again when the stored tokens are missing', async () => {
  const context = await createTestContext();

  await context.services.tokenStore.clearTokens();
  const { auth } = await restartContext(context);

  expect(auth.state.getState()).toMatchObject({
    status: 'signedOut',
    signOutReason: 'sessionExpired',
  });
});

test('signs a new member up', async () => {
  const { auth } = await createTestContext({ status: 'guest' });

  await auth.signUp({
    email: 'new_member@example.com',
    password: TEST_PASSWORD,
    displayName: 'new_member',
  });

  expect(auth.state.getState()).toMatchObject({
    status: 'member',
    user: { displayName: 'new_member' },
  });
});

test('stays a guest after a refused sign-in', async () => {
  const { auth } = await createTestContext({ status: 'guest' });

  const signIn = auth.signIn({ email: 'new_member@example.com', password: 'wrong' });

  await expect(signIn).rejects.toMatchObject({ body: { code: 'invalid-credentials' } });
  expect(auth.state.getState().status).toBe('guest');
});

test('requests only the rule table for a guest', async () => {
  const { fakeApi } = await createTestContext({ status: 'guest' });

  expect(new Set(fakeApi.getRequests().map(({ route }) => route))).toEqual(
    new Set(['GET /scoring/rules']),
  );
});

test('persists rotated tokens', async () => {
  const { api, fakeApi, services, tokenManager } = await createTestContext();
  const previousTokens = tokenManager.getTokens();
  fakeApi.expireAccessTokens();

  await api.GET('/me');

  expect(tokenManager.getTokens()).not.toEqual(previousTokens);
  expect(await services.tokenStore.loadTokens()).toEqual(tokenManager.getTokens());
});

describe('a forced sign-out', () => {
  test('gives its reason', async () => {
    const { context } = await expireSessionWithUnsentEdit();

    expect(context.auth.state.getState().signOutReason).toBe('sessionExpired');
  });

  test('keeps the queue for the same member', async () => {
    const { context, user, editedProfile } = await expireSessionWithUnsentEdit();

    await context.auth.signIn({ email: user.email, password: TEST_PASSWORD });

    const { state } = context.getStores().profile;
    await waitUntil(() =>
      expect(state.getState()).toMatchObject({ profile: editedProfile, isSynced: true }),
    );
  });

  test('neither shows nor sends the queue for another member', async () => {
    const { context } = await expireSessionWithUnsentEdit();
    const requestCount = context.fakeApi.getRequests('PUT /me/profile').length;

    await context.auth.signIn({
      email: context.fakeApi.addMember().email,
      password: TEST_PASSWORD,
    });
    await context.synchronizeData();

    expect(context.getStores().profile.state.getState().status).toBe('missing');
    expect(context.fakeApi.getRequests('PUT /me/profile')).toHaveLength(requestCount);
  });
});

describe('a chosen sign-out', () => {
  test('clears the device, also offline', async () => {
    const user = createUser();
    const { auth, services, getStores, setOnline } = await createTestContext({ user });
    setOnline(false);
    await getStores().profile.saveProfile(createProfile({ curlPattern: '4C' }));
    await getStores().photos.importPhoto('file:///cache/picked.jpg');

    await auth.signOut();

    expect([...services.keyValueStorage.entries].join()).not.toContain(user.id);
    expect(await services.photoStore.listMediaIds(user.id)).toEqual([]);
    expect(await services.tokenStore.loadTokens()).toBeNull();
    expect(services.clearImageCache).toHaveBeenCalled();
  });

  test('clears the query cache', async () => {
    const { auth, queryClient } = await createTestContext();
    queryClient.setQueryData(['recommendations'], ['private']);

    await auth.signOut();

    expect(queryClient.getQueryData(['recommendations'])).toBeUndefined();
  });

  test('revokes the refresh token', async () => {
    const { auth, fakeApi, tokenManager } = await createTestContext();
    const body = { refreshToken: tokenManager.getTokens()?.refreshToken };

    await auth.signOut();

    await waitUntil(() =>
      expect(fakeApi.getRequests('POST /auth/signout')).toMatchObject([{ body }]),
    );
  });

  test('stores nothing from a response that arrives afterwards', async () => {
    const user = createUser();
    const { auth, fakeApi, services, synchronizeData } = await createTestContext({ user });
    const sendResponse = fakeApi.delayNextResponse('GET /me/profile');
    const refresh = synchronizeData();

    await auth.signOut();
    sendResponse();
    await refresh;

    expect([...services.keyValueStorage.entries].join()).not.toContain(user.id);
  });
});

test('sign-in keeps a guest’s query results as stale data', async () => {
  const user = createUser();
  const { auth, queryClient } = await createTestContext({ status: 'guest', user });
  queryClient.setQueryData(['search'], ['public']);

  await auth.signIn({ email: user.email, password: TEST_PASSWORD });

  await waitUntil(() =>
    expect(queryClient.getQueryState(['search'])).toMatchObject({
      data: ['public'],
      isInvalidated: true,
    }),
  );
});

test('still explains an expired session after a restart', async () => {
  const { context } = await expireSessionWithUnsentEdit();

  const { auth } = await restartContext(context);

  expect(auth.state.getState().signOutReason).toBe('sessionExpired');
});
