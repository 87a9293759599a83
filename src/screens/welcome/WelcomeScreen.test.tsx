import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { renderScreen } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { WelcomeScreen } from './WelcomeScreen';

test('continues as a guest', async () => {
  const context = await createTestContext({ status: 'signedOut' });
  await renderScreen(WelcomeScreen, context);

  await pressButton('Continue as guest');

  await waitFor(() => expect(context.auth.state.getState().status).toBe('guest'));
});

test.each([
  ['sessionExpired', 'You’ve been signed out'],
  ['accountDeleted', 'Your account is deleted'],
] as const)('explains the sign-out reason %s', async (reason, expectedTitle) => {
  const context = await createTestContext();
  await context.auth.signOut(reason);

  await renderScreen(WelcomeScreen, context);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
