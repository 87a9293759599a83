import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createProfile } from '@test/factories/users';
import { createErrorResponse } from '@test/fakeApi';
import { renderWithApp } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { ProfilePrompt } from './ProfilePrompt';

const respondUnavailable = () => createErrorResponse(503, 'service-unavailable');

test('leads a guest to sign in', async () => {
  const context = await createTestContext({ status: 'guest' });
  const { onNavigate } = await renderWithApp(<ProfilePrompt />, context);

  await pressButton('Sign in');

  expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
});

test('leads a member without a profile to profile setup', async () => {
  const context = await createTestContext({ profile: null });
  const { onNavigate } = await renderWithApp(<ProfilePrompt />, context);

  await pressButton('Build my profile');

  expect(onNavigate).toHaveBeenCalledWith('ProfileSetup', undefined);
});

test('disappears once a retry loads the profile', async () => {
  const context = await createTestContext({ routes: { 'GET /me/profile': respondUnavailable } });
  await renderWithApp(<ProfilePrompt />, context);
  context.fakeApi.setRoutes({ 'GET /me/profile': () => createProfile() });

  await pressButton('Try again');

  await waitFor(() => expect(screen.queryByRole('button')).not.toBeOnTheScreen());
});

test('offers a retry when the rule table is unavailable', async () => {
  const context = await createTestContext({ routes: { 'GET /scoring/rules': respondUnavailable } });

  await renderWithApp(<ProfilePrompt />, context);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
