import { ApiError, NetworkError } from '@/api/errors';
import { createTestContext, restartContext, type TestContext } from '@test/createTestContext';
import { createErrorResponse } from '@test/fakeApi';

async function createContext() {
  const context = await createTestContext();
  const { setRoutes, requireMember, revokeSessions } = context.fakeApi;
  setRoutes({ 'DELETE /me': requireMember(revokeSessions) });
  return context;
}

function deleteAccount({ auth }: TestContext) {
  return auth.deleteAccount({ deleteReviews: false });
}

/** Loses the connection during the deletion request, after or before the server commits it. */
async function interruptDeletion(context: TestContext, { isCommitted }: { isCommitted: boolean }) {
  context.fakeApi.handleOnce('DELETE /me', (request, defaultHandler) => {
    if (isCommitted) defaultHandler(request);
    context.fakeApi.setOffline(true);
    throw new TypeError('Network request failed');
  });
  await expect(deleteAccount(context)).rejects.toThrow(NetworkError);
  context.fakeApi.setOffline(false);
}

async function expireSession({ fakeApi, auth }: TestContext) {
  fakeApi.revokeSessions();
  await auth.refreshUser();
}

async function readDeviceState({ auth, services }: TestContext) {
  const keys = await services.keyValueStorage.getAllKeys();
  const { status, signOutReason } = auth.state.getState();
  return { status, signOutReason, hasMemberData: keys.some((key) => key.startsWith('users/')) };
}

const DELETED_STATE = {
  status: 'signedOut',
  signOutReason: 'accountDeleted',
  hasMemberData: false,
};
const EXPIRED_STATE = { status: 'signedOut', signOutReason: 'sessionExpired', hasMemberData: true };

test('signs out and clears the device', async () => {
  const context = await createContext();

  await deleteAccount(context);

  expect(await readDeviceState(context)).toEqual(DELETED_STATE);
});

test('keeps the member signed in while offline', async () => {
  const context = await createContext();
  context.setOnline(false);

  await expect(deleteAccount(context)).rejects.toThrow(NetworkError);

  expect(await readDeviceState(context)).toMatchObject({ status: 'member', hasMemberData: true });
});

test('clears the device when the response is lost', async () => {
  const context = await createContext();
  context.fakeApi.dropNextResponse('DELETE /me');

  await deleteAccount(context);

  expect(await readDeviceState(context)).toEqual(DELETED_STATE);
});

test('clears the device at the next launch when the connection drops after the commit', async () => {
  const context = await createContext();
  await interruptDeletion(context, { isCommitted: true });

  expect(await readDeviceState(await restartContext(context))).toEqual(DELETED_STATE);
});

test('does not report a deletion when the session had already expired', async () => {
  const context = await createContext();
  context.fakeApi.revokeSessions();

  await expect(deleteAccount(context)).rejects.toThrow(ApiError);

  expect(await readDeviceState(context)).toEqual(EXPIRED_STATE);
});

test('does not report a later expiry as a deletion after the server refused it', async () => {
  const context = await createContext();
  context.fakeApi.handleOnce('DELETE /me', () => createErrorResponse(503, 'service-unavailable'));
  await expect(deleteAccount(context)).rejects.toThrow(ApiError);

  await expireSession(context);

  expect(await readDeviceState(context)).toEqual(EXPIRED_STATE);
});

test('does not report a later expiry as a deletion once a sync has found the account', async () => {
  const context = await createContext();
  await interruptDeletion(context, { isCommitted: false });
  await context.synchronizeData();

  await expireSession(context);

  expect(await readDeviceState(context)).toEqual(EXPIRED_STATE);
});
