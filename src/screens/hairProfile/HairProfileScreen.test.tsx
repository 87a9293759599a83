import { screen } from '@testing-library/react-native';

import type { HairProfile } from '@/api/schema';
import { createTestContext } from '@test/createTestContext';
import { createProfile } from '@test/factories/users';
import { renderScreen } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { HairProfileScreen } from './HairProfileScreen';

async function renderProfile(overrides: Partial<HairProfile> = {}) {
  const context = await createTestContext({ profile: createProfile(overrides) });
  return renderScreen(HairProfileScreen, context);
}

test.each<[Partial<HairProfile>, RegExp]>([
  [{ curlPattern: '2B' }, /^Scrunch products/],
  [{ porosity: 'low' }, /water-based moisture/],
  [{ density: 'high' }, /can carry rich creams/],
  [{ thickness: 'fine' }, /^Light milks/],
  [{ scalp: 'oily' }, /keep oils away from your roots/],
  [{ goals: ['growth'] }, /^No label can promise it/],
])('gives advice for %j', async (answer, expectedAdvice) => {
  await renderProfile(answer);

  expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
});

test('says so when no scoring rule applies to the profile', async () => {
  await renderProfile();

  expect(screen.getByText(/most products will score alike/)).toBeOnTheScreen();
});

test('opens the editor at the tapped answer', async () => {
  const { onNavigate } = await renderProfile({ avoid: ['sulfates'], customAvoid: ['Aloe'] });

  await pressButton('Avoid-list, Sulfates, Aloe');

  expect(onNavigate).toHaveBeenCalledWith('HairProfileEdit', { step: 'avoid' });
});
