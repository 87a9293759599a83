import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createErrorResponse } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton } from '@test/userActions';

import { ChangePasswordScreen } from './ChangePasswordScreen';

async function changePassword(response?: Response) {
  const context = await createTestContext({ routes: { 'PUT /me/password': () => response } });
  const { onGoBack } = await renderScreen(ChangePasswordScreen, context);
  await fillFields({ 'Current password': 'old password', 'New password': ' new password ' });
  await pressButton('Save password');
  return { fakeApi: context.fakeApi, onGoBack };
}

test('sends both passwords untrimmed, then goes back', async () => {
  const { fakeApi, onGoBack } = await changePassword();

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(fakeApi.getRequests('PUT /me/password')).toMatchObject([
    { body: { currentPassword: 'old password', newPassword: ' new password ' } },
  ]);
});

test('shows a wrong current password under its field', async () => {
  await changePassword(createErrorResponse(400, 'wrong-password'));

  expect(await screen.findByHintText(/isn’t your current/)).toHaveAccessibleName(
    'Current password',
  );
});
