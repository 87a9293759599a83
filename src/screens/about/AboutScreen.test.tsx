import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createTestContext } from '@test/createTestContext';
import { renderScreen } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { AboutScreen } from './AboutScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

async function contactSupport() {
  const context = await createTestContext();
  await renderScreen(AboutScreen, context);
  await pressButton(/^Contact support/);
  return context.services;
}

test('starts an email to the configured support address', async () => {
  jest.mocked(openURL).mockResolvedValueOnce(true);

  const { supportEmail } = await contactSupport();

  expect(openURL).toHaveBeenLastCalledWith(`mailto:${supportEmail}`);
});

test('shows the address when there is no mail app', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler for the URL'));

  const { supportEmail } = await contactSupport();

  expect(await screen.findByText(`Write to ${supportEmail}`, { exact: false })).toBeOnTheScreen();
});
