import { createTestContext } from '@test/createTestContext';
import { createProfile, createUser } from '@test/factories/users';
import { waitUntil } from '@test/waitUntil';

test('sends queued edits on reconnect', async () => {
  const { getStores, setOnline, synchronizeData } = await createTestContext();
  const { profile } = getStores();
  setOnline(false);
  await profile.saveProfile(createProfile({ curlPattern: '4C' }));
  await synchronizeData();

  setOnline(true);

  await waitUntil(() => expect(profile.state.getState().isSynced).toBe(true));
});

test('refreshes member data on foreground', async () => {
  const { getStores, fakeApi, services } = await createTestContext();
  const profile = createProfile({ curlPattern: '4C' });
  fakeApi.setRoutes({ 'GET /me/profile': () => profile });

  services.emitForeground();

  await waitUntil(() => expect(getStores().profile.state.getState().profile).toEqual(profile));
});

test('refreshes the editor flag on foreground', async () => {
  const user = createUser();
  const { auth, fakeApi, services } = await createTestContext({ user });
  fakeApi.setRoutes({ 'GET /me': () => ({ ...user, isEditor: true }) });

  services.emitForeground();

  await waitUntil(() => expect(auth.state.getState().user?.isEditor).toBe(true));
});

test('is offline from a failed request until a successful one', async () => {
  const { connectivity, fakeApi, synchronizeData } = await createTestContext();

  fakeApi.setOffline(true);
  await synchronizeData();
  expect(connectivity.state.getState().isOnline).toBe(false);

  fakeApi.setOffline(false);
  await synchronizeData();
  expect(connectivity.state.getState().isOnline).toBe(true);
});
