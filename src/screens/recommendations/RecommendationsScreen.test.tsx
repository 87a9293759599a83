import { act, screen } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createRoutineRoutes, createStep } from '@test/factories/routines';
import { createHighPorosityProfile, createProductWithScore } from '@test/factories/scoredProducts';
import type { Routes } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { pressOption } from '@test/userActions';

import { RecommendationsScreen } from './RecommendationsScreen';

const OIL = createProductWithScore(84, { name: 'Sealing Oil', category: 'oil' });
const GEL = {
  ...createProductWithScore(66, { name: 'Hold Gel', category: 'gel' }),
  supportedGoals: [],
};

async function renderRecommendations(routes: Routes = {}) {
  const context = await createTestContext({
    profile: createHighPorosityProfile(),
    routes: {
      'GET /recommendations': () => ({ recommended: [OIL], closestMatches: [GEL] }),
      ...routes,
    },
  });
  await renderScreen(RecommendationsScreen, context);
  await screen.findByText('Hold Gel');
  return context;
}

test('titles the closest matches separately', async () => {
  await renderRecommendations();

  expect(screen.getByRole('heading', { name: 'Closest matches' })).toBeOnTheScreen();
});

test('starts with the categories that the routines lack', async () => {
  await renderRecommendations(createRoutineRoutes({ steps: [createStep({ product: OIL })] }));

  expect(screen.getByRole('radio', { name: 'For your routine' })).toBeChecked();
  expect(screen.queryByText('Sealing Oil')).toBeNull();
});

test('loads the selected category', async () => {
  const context = await renderRecommendations();
  const mask = createProductWithScore(78, { name: 'Repair Mask', category: 'mask' });
  context.fakeApi.handleOnce('GET /recommendations', () => ({
    recommended: [mask],
    closestMatches: [],
  }));

  await pressOption('Mask');

  expect(await screen.findByText('Repair Mask')).toBeOnTheScreen();
});

test('offline, filters the last recommendations by category', async () => {
  const context = await renderRecommendations();
  await act(() => context.setOnline(false));

  await pressOption('Oil');

  expect(await screen.findByText('You’re offline. These are your last picks.')).toBeOnTheScreen();
  expect(screen.getByText('Sealing Oil')).toBeOnTheScreen();
  expect(screen.queryByText('Hold Gel')).toBeNull();
});
