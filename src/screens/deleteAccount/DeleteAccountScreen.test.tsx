import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton, pressOption } from '@test/userActions';

import { DeleteAccountScreen } from './DeleteAccountScreen';

async function renderDeleteAccount(handleDeletion = jest.fn()) {
  const context = await createTestContext({
    routes: { 'DELETE /me': ({ body }) => handleDeletion(body) },
  });
  await renderScreen(DeleteAccountScreen, context);
  return { context, handleDeletion };
}

async function confirmDeletion(confirmation = 'DELETE') {
  await fillFields({ 'Type DELETE to confirm': confirmation });
  await pressButton('Delete my account and data');
}

test('refuses any other confirmation', async () => {
  const { handleDeletion } = await renderDeleteAccount();

  await confirmDeletion('yes');

  expect(await screen.findByText('Type the word DELETE to go on.')).toBeOnTheScreen();
  expect(handleDeletion).not.toHaveBeenCalled();
});

test('accepts the confirmation in lower case, and keeps reviews by default', async () => {
  const { handleDeletion } = await renderDeleteAccount();

  await confirmDeletion('delete ');

  await waitFor(() =>
    expect(handleDeletion).toHaveBeenCalledWith({ confirmation: 'DELETE', deleteReviews: false }),
  );
});

test('deletes reviews when the member chooses to', async () => {
  const { handleDeletion } = await renderDeleteAccount();
  await pressOption(/^Delete them too/);

  await confirmDeletion();

  await waitFor(() =>
    expect(handleDeletion).toHaveBeenCalledWith({ confirmation: 'DELETE', deleteReviews: true }),
  );
});

test('says that it needs a connection while offline', async () => {
  const { context } = await renderDeleteAccount();

  await act(() => context.setOnline(false));

  expect(screen.getByText(/Deleting your account needs a connection/)).toBeOnTheScreen();
});

test('says that the outcome is unknown when the connection drops during the request', async () => {
  await renderDeleteAccount(jest.fn().mockRejectedValue(new TypeError('Network request failed')));

  await confirmDeletion();

  expect(await screen.findByText(/before we could confirm/)).toBeOnTheScreen();
});
