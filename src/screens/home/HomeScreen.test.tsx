import { act, screen, waitFor } from '@testing-library/react-native';

import type { Recommendations } from '@/api/schema';
import {
  createTestContext,
  restartContext,
  type TestContextOptions,
} from '@test/createTestContext';
import { createFavorite, createFavoriteRoutes } from '@test/factories/favorites';
import { createProductPage } from '@test/factories/productPages';
import { createRoutineRoutes, createStep, createWashSchedule } from '@test/factories/routines';
import { createHighPorosityProfile, createProductWithScore } from '@test/factories/scoredProducts';
import { createUser } from '@test/factories/users';
import { createErrorResponse } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { HomeScreen } from './HomeScreen';

const OIL = createProductWithScore(78, { name: 'Sealing Oil', category: 'oil' });
const SERUM = createProductWithScore(84, { name: 'Serum', extraIngredients: ['Dimethicone'] });

type HomeOptions = TestContextOptions & Partial<Recommendations>;

async function renderHome({ recommended = [], closestMatches = [], ...options }: HomeOptions = {}) {
  const context = await createTestContext({
    profile: createHighPorosityProfile(),
    ...options,
    routes: {
      ...createFavoriteRoutes(),
      'GET /progress': () => [],
      'GET /products': () => createProductPage([OIL]),
      'GET /recommendations': () => ({ recommended, closestMatches }),
      ...options.routes,
    },
  });
  await renderScreen(HomeScreen, context);
  await waitFor(() =>
    expect(screen.queryAllByRole('progressbar', { name: 'Loading' })).toHaveLength(0),
  );
  return context;
}

test('greets a member by first name', async () => {
  await renderHome({ user: createUser({ displayName: 'Tester Two' }) });

  expect(screen.getByRole('heading', { name: 'Hello, Tester' })).toBeOnTheScreen();
});

test('announces a wash day', async () => {
  const washSchedules = [createWashSchedule({ weekdays: [0, 1, 2, 3, 4, 5, 6] })];

  await renderHome({ routes: createRoutineRoutes({ washSchedules, steps: [createStep()] }) });

  expect(screen.getByRole('heading', { name: 'It’s wash day' })).toBeOnTheScreen();
});

test('shows three recommendations, each with its reason', async () => {
  await renderHome({ recommended: Array.from({ length: 5 }, () => createProductWithScore(84)) });

  expect(screen.getAllByLabelText(/Great match, Seals high-porosity hair$/)).toHaveLength(3);
});

test('fills up to three with separately titled closest matches', async () => {
  const closestMatches = Array.from({ length: 3 }, () => ({
    ...createProductWithScore(66),
    supportedGoals: [],
  }));

  await renderHome({ recommended: [OIL], closestMatches });

  expect(screen.getByRole('heading', { name: 'Closest matches' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Score 66/ })).toHaveLength(2);
});

test('gives a supported goal as the reason for a neutral match', async () => {
  await renderHome({
    profile: createHighPorosityProfile({ goals: ['volume'] }),
    closestMatches: [{ ...createProductWithScore(60), supportedGoals: ['volume'] }],
  });

  expect(screen.getByText('Supports volume')).toBeOnTheScreen();
});

test('requests the categories that the routines lack', async () => {
  const context = await renderHome({
    routes: createRoutineRoutes({ steps: [createStep({ product: OIL })] }),
  });

  const categories = context.fakeApi
    .getRequests('GET /recommendations')[0]
    ?.query.getAll('categories');

  expect(categories).toContain('shampoo');
  expect(categories).not.toContain('oil');
});

test('omits a favorite that the server does not have yet', async () => {
  await renderHome({
    recommended: [SERUM, OIL],
    routes: createFavoriteRoutes([createFavorite(SERUM)]),
  });

  expect(screen.getByText('Sealing Oil')).toBeOnTheScreen();
  expect(screen.queryByText('Serum')).toBeNull();
});

test('keeps a recommendation in view after its heart is tapped', async () => {
  await renderHome({ recommended: [OIL] });

  await pressButton('Save Sealing Oil to favorites');

  expect(await screen.findByLabelText('Remove Sealing Oil from favorites')).toBeOnTheScreen();
});

test('after an offline restart and profile edit, omits what is now avoided', async () => {
  const firstContext = await renderHome({ recommended: [SERUM, OIL] });
  await screen.unmount();
  firstContext.setOnline(false);
  const context = await restartContext(firstContext);
  await renderScreen(HomeScreen, context);

  await act(() =>
    context.getStores().profile.saveProfile(createHighPorosityProfile({ avoid: ['silicones'] })),
  );

  expect(screen.getByText('Sealing Oil')).toBeOnTheScreen();
  expect(screen.queryByText('Serum')).toBeNull();
});

test('retries recommendations that failed to load', async () => {
  const routes = { 'GET /recommendations': () => createErrorResponse(500, 'internal-error') };
  const context = await renderHome({ routes });
  context.fakeApi.handleOnce('GET /recommendations', () => ({
    recommended: [OIL],
    closestMatches: [],
  }));

  await pressButton('Try again');

  expect(await screen.findByText('Sealing Oil')).toBeOnTheScreen();
});

test('explains an empty catalog', async () => {
  await renderHome();

  expect(screen.getByText('No picks yet')).toBeOnTheScreen();
});

test('asks a member without a profile to build one, and requests no recommendations', async () => {
  const context = await renderHome({ profile: null });

  expect(screen.getByRole('button', { name: 'Build my profile' })).toBeOnTheScreen();
  expect(context.fakeApi.getRequests('GET /recommendations')).toEqual([]);
});

test('shows a guest catalog products without scores', async () => {
  await renderHome({ status: 'guest' });

  expect(screen.getByRole('button', { name: /^Sealing Oil,/ })).not.toHaveAccessibleName(/Score/);
});

test('stops inviting a first scan once there is a favorite', async () => {
  await renderHome({ recommended: [OIL] });
  expect(screen.getByText('Scan your first bottle')).toBeOnTheScreen();

  await pressButton('Save Sealing Oil to favorites');

  await waitFor(() => expect(screen.queryByText('Scan your first bottle')).toBeNull());
});
