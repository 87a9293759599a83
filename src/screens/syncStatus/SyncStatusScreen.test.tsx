import { screen } from '@testing-library/react-native';

import { createTestContext, type TestContext } from '@test/createTestContext';
import { createProfile } from '@test/factories/users';
import { createErrorResponse } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { SyncStatusScreen } from './SyncStatusScreen';

const SERVER_PROFILE = createProfile({ curlPattern: '3A' });
const EDITED_PROFILE = createProfile({ curlPattern: '4C' });

async function renderWithUnsentEdit(status: 'waiting' | 'failed') {
  const context = await createTestContext({ profile: SERVER_PROFILE });
  if (status === 'waiting') context.setOnline(false);
  else
    context.fakeApi.handleOnce('PUT /me/profile', () =>
      createErrorResponse(422, 'validation-failed'),
    );
  await context.getStores().profile.saveProfile(EDITED_PROFILE);
  await context.synchronizeData();
  await renderScreen(SyncStatusScreen, context);
  return context;
}

async function readSyncedProfile(context: TestContext) {
  await screen.findByText('All synced');
  return context.getStores().profile.state.getState().profile;
}

test('lists a waiting change', async () => {
  await renderWithUnsentEdit('waiting');

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('Your hair profile')).toBeOnTheScreen();
});

test('sends a waiting change on request', async () => {
  const context = await renderWithUnsentEdit('waiting');
  context.fakeApi.setOffline(false);

  await pressButton('Sync now');

  expect(await readSyncedProfile(context)).toEqual(EDITED_PROFILE);
});

test('says why a change failed', async () => {
  await renderWithUnsentEdit('failed');

  expect(await screen.findByText(/details weren’t accepted/)).toBeOnTheScreen();
});

test('retries a failed change', async () => {
  const context = await renderWithUnsentEdit('failed');

  await pressButton('Try again, Your hair profile');

  expect(await readSyncedProfile(context)).toEqual(EDITED_PROFILE);
});

test('discards a failed change after a confirmation', async () => {
  const context = await renderWithUnsentEdit('failed');

  await pressButton('Discard, Your hair profile');
  await pressButton('Discard change');

  expect(await readSyncedProfile(context)).toEqual(SERVER_PROFILE);
});
