import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createUser } from '@test/factories/users';
import { createErrorResponse } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton } from '@test/userActions';

import { ResetPasswordScreen } from './ResetPasswordScreen';

const EMAIL = 'tester@example.com';

async function requestCode() {
  const context = await createTestContext({ status: 'signedOut' });
  context.fakeApi.setRoutes({
    'POST /auth/password-reset': () => undefined,
    'POST /auth/password-reset/confirm': ({ body }) =>
      body.email === EMAIL && body.code === '123456'
        ? context.fakeApi.createSession(createUser())
        : createErrorResponse(400, 'invalid-reset-code'),
  });
  await renderScreen(ResetPasswordScreen, context, { email: EMAIL });
  await pressButton('Email me a code');
  return context;
}

async function submitCode(code: string) {
  await fillFields({ '6-digit code': code, 'New password': 'a new password' });
  await pressButton('Save and sign in');
}

test('signs in with a code that holds spaces', async () => {
  const { auth } = await requestCode();

  await submitCode(' 123 456 ');

  await waitFor(() => expect(auth.state.getState().status).toBe('member'));
});

test('shows a wrong code under its field', async () => {
  await requestCode();

  await submitCode('654321');

  expect(await screen.findByHintText(/wrong or has expired/)).toHaveDisplayValue('654321');
});

test('requests a new code for the same email', async () => {
  const { fakeApi } = await requestCode();

  await pressButton('Send a new code');

  await screen.findByText(/New code sent/);
  const requests = fakeApi.getRequests('POST /auth/password-reset');
  expect(requests.map(({ body }) => body.email)).toEqual([EMAIL, EMAIL]);
});

test('returns to the typed email for a correction', async () => {
  await requestCode();

  await pressButton('Use a different email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});
