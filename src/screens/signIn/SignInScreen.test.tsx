import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createUser } from '@test/factories/users';
import { createErrorResponse, TEST_PASSWORD, type Routes } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton } from '@test/userActions';

import { SignInScreen } from './SignInScreen';

const EMAIL = 'tester@example.com';

async function renderSignIn(routes: Routes = {}) {
  const user = createUser({ email: EMAIL });
  const context = await createTestContext({ status: 'signedOut', user, routes });
  return { context, ...(await renderScreen(SignInScreen, context)) };
}

async function submitForm({ email = EMAIL, password = TEST_PASSWORD } = {}) {
  await fillFields({ Email: email, Password: password });
  await pressButton('Sign in');
}

test('accepts an email with capitals and surrounding spaces', async () => {
  const { context } = await renderSignIn();

  await submitForm({ email: ' Tester@Example.com ' });

  await waitFor(() => expect(context.auth.state.getState().status).toBe('member'));
});

test('says that the credentials do not match, and keeps them', async () => {
  await renderSignIn();

  await submitForm({ password: 'wrong password' });

  expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong password');
});

test('says that the server is down', async () => {
  await renderSignIn({
    'POST /auth/signin': () => createErrorResponse(503, 'service-unavailable'),
  });

  await submitForm();

  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
});

test('says that it needs a connection while offline', async () => {
  const { context } = await renderSignIn();

  await act(() => context.setOnline(false));

  expect(screen.getByText(/Signing in needs a connection/)).toBeOnTheScreen();
});

test('passes the typed email to the password reset', async () => {
  const { onNavigate } = await renderSignIn();
  await fillFields({ Email: EMAIL });

  await pressButton('Forgot your password?');

  expect(onNavigate).toHaveBeenCalledWith('ResetPassword', { email: EMAIL });
});
