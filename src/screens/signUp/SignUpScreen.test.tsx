import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext, type TestContextOptions } from '@test/createTestContext';
import { createUser } from '@test/factories/users';
import { createErrorResponse } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton } from '@test/userActions';

import { SignUpScreen } from './SignUpScreen';

async function renderSignUp(options: TestContextOptions = {}) {
  const context = await createTestContext({ status: 'signedOut', ...options });
  return { ...context, ...(await renderScreen(SignUpScreen, context)) };
}

async function submitForm(overrides: Record<string, string> = {}) {
  await fillFields({
    'Display name': 'Newcomer',
    Email: 'nia@example.com',
    Password: 'twist out',
    ...overrides,
  });
  await pressButton('Create account');
}

test('leads a new member to profile setup', async () => {
  const { onNavigate } = await renderSignUp();

  await submitForm();

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ProfileSetup', undefined));
});

test.each([
  ['Display name', '  ', /Enter a name/],
  ['Email', 'nia@example', /doesn’t look like an email/],
  ['Password', 'short', /Use at least 8 characters/],
  ['Password', 'x'.repeat(129), /limit is 128 characters/],
])('refuses an invalid %s without a request (%#)', async (label, value, expectedMessage) => {
  const { fakeApi } = await renderSignUp();

  await submitForm({ [label]: value });

  expect(await screen.findByHintText(expectedMessage)).toHaveDisplayValue(value, {
    normalizer: String,
  });
  expect(fakeApi.getRequests('POST /auth/signup')).toEqual([]);
});

test('shows a taken email under its field', async () => {
  await renderSignUp({ user: createUser({ email: 'nia@example.com' }) });

  await submitForm();

  expect(await screen.findByHintText(/already has an account/)).toHaveAccessibleName('Email');
});

test('shows an email that only the server rejects under its field', async () => {
  const fields = [{ field: 'email', message: 'value is not a valid email address' }];
  const rejectEmail = () => createErrorResponse(422, 'validation-failed', { fields });
  await renderSignUp({ routes: { 'POST /auth/signup': rejectEmail } });

  await submitForm({ Email: 'nia@example.test' });

  expect(await screen.findByHintText(/doesn’t look like an email/)).toHaveAccessibleName('Email');
});

test('ignores the return key while a request is in flight', async () => {
  const { fakeApi, onNavigate } = await renderSignUp();
  const sendResponse = fakeApi.delayNextResponse('POST /auth/signup');
  await submitForm();

  await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  sendResponse();

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(fakeApi.getRequests('POST /auth/signup')).toHaveLength(1);
});

test('passes the typed email to the sign-in form', async () => {
  const { onNavigate } = await renderSignUp();
  await fillFields({ Email: 'nia@example.com' });

  await pressButton('Have an account? Sign in');

  expect(onNavigate).toHaveBeenCalledWith('SignIn', { email: 'nia@example.com' });
});
