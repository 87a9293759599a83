import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Favorite } from '@/api/schema';
import { createTestContext, type TestContextOptions } from '@test/createTestContext';
import { createFavorite, createFavoriteRoutes } from '@test/factories/favorites';
import { createRoutineRoutes, createStep } from '@test/factories/routines';
import { createHighPorosityProfile, createProductWithScore } from '@test/factories/scoredProducts';
import { createErrorResponse } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { pressButton, pressOption } from '@test/userActions';

import { FavoritesScreen } from './FavoritesScreen';

const OIL = createFavorite(createProductWithScore(84, { name: 'Sealing Oil', category: 'oil' }));
const GEL = createFavorite(
  createProductWithScore(66, {
    name: 'Gloss Gelée',
    category: 'gel',
    extraIngredients: ['Dimethicone'],
  }),
);

async function renderFavorites(favorites: Favorite[], options: TestContextOptions = {}) {
  const context = await createTestContext({
    profile: createHighPorosityProfile(),
    ...options,
    routes: { ...createFavoriteRoutes(favorites), ...options.routes },
  });
  return { context, ...(await renderScreen(FavoritesScreen, context)) };
}

function queryCard({ product }: Favorite) {
  return screen.queryByRole('button', { name: new RegExp(`^${product.name},`) });
}

test('summarizes how the favorites suit the profile', async () => {
  await renderFavorites([OIL, GEL]);

  expect(screen.getByText('Your shelf · 2 saved')).toBeOnTheScreen();
  expect(screen.getByText('One is a great match for you.')).toBeOnTheScreen();
});

test('rescores after an offline profile edit', async () => {
  const { context } = await renderFavorites([GEL]);
  await act(() => context.setOnline(false));

  await act(() =>
    context.getStores().profile.saveProfile(createHighPorosityProfile({ avoid: ['silicones'] })),
  );

  expect(queryCard(GEL)).toHaveAccessibleName(/Score 41, Avoid, Silicones/);
});

test('the summary’s shortcut shows only the avoided products', async () => {
  await renderFavorites([OIL, GEL], {
    profile: createHighPorosityProfile({ avoid: ['silicones'] }),
  });

  await pressButton('1 contains something you avoid');

  expect(queryCard(GEL)).toBeOnTheScreen();
  expect(queryCard(OIL)).toBeNull();
});

test('a category chip filters the list', async () => {
  await renderFavorites([OIL, GEL]);

  await pressOption('Oil 1');

  expect(queryCard(OIL)).toBeOnTheScreen();
  expect(queryCard(GEL)).toBeNull();
});

test('shows all favorites once the selected category is empty', async () => {
  await renderFavorites([OIL, GEL]);
  await pressOption('Oil 1');

  await pressButton('Remove Sealing Oil from favorites');

  expect(await screen.findByRole('radio', { name: 'All 1' })).toBeChecked();
});

test('searches as the member types', async () => {
  await renderFavorites([OIL, GEL]);

  await pressButton('Search favorites');
  await fireEvent.changeText(screen.getByRole('searchbox'), 'gelee');

  expect(queryCard(GEL)).toBeOnTheScreen();
  expect(queryCard(OIL)).toBeNull();
});

test('a search without results offers the whole list', async () => {
  await renderFavorites([OIL]);
  await pressButton('Search favorites');
  await fireEvent.changeText(screen.getByRole('searchbox'), 'pomade');

  await pressButton('Show all favorites');

  expect(queryCard(OIL)).toBeOnTheScreen();
});

test('a screen-reader action removes a favorite', async () => {
  await renderFavorites([OIL, GEL]);

  await fireEvent(screen.getByRole('button', { name: /^Sealing Oil,/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });

  await waitFor(() => expect(queryCard(OIL)).toBeNull());
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('marks the products that a routine uses', async () => {
  const routes = createRoutineRoutes({ steps: [createStep({ product: OIL.product })] });

  await renderFavorites([OIL, GEL], { routes });

  expect(queryCard(OIL)).toHaveAccessibleName(/In routine/);
  expect(queryCard(GEL)).not.toHaveAccessibleName(/In routine/);
});

test('marks a favorite whose removal the server refused', async () => {
  const routes = { 'DELETE /favorites/{productId}': () => createErrorResponse(403, 'forbidden') };
  await renderFavorites([OIL, GEL], { routes });

  await pressButton('Remove Sealing Oil from favorites');

  expect(await screen.findByLabelText(/^Sealing Oil,.*Couldn’t sync/)).toBeOnTheScreen();
});

test('compares the selected favorites', async () => {
  const { context, onNavigate } = await renderFavorites([OIL, GEL]);

  await pressButton('Select products to compare');
  await pressOption(/^Gloss Gelée,/);
  await pressOption(/^Sealing Oil,/);
  await pressButton('Compare 2 products');

  expect(context.getStores().compareSet.state.getState()).toEqual([GEL.product.id, OIL.product.id]);
  expect(onNavigate).toHaveBeenCalledWith('Compare', undefined);
});

test('one selected favorite is not enough to compare', async () => {
  await renderFavorites([OIL, GEL]);

  await pressButton('Select products to compare');
  await pressOption(/^Sealing Oil,/);

  expect(await screen.findByRole('button', { name: 'Pick 1 more' })).toBeDisabled();
});

test('lists the favorites of a member without a profile', async () => {
  await renderFavorites([OIL], { profile: null });

  expect(queryCard(OIL)).not.toHaveAccessibleName(/Score/);
  expect(screen.getByRole('button', { name: 'Build my profile' })).toBeOnTheScreen();
});

test('leads a member without favorites to Search', async () => {
  const { onNavigate } = await renderFavorites([]);

  await pressButton('Find products');

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'SearchTab' });
});

test('retries a failed first fetch', async () => {
  const routes = { 'GET /favorites': () => createErrorResponse(400, 'bad-request') };
  const { context } = await renderFavorites([], { routes });
  context.fakeApi.setRoutes(createFavoriteRoutes([OIL]));

  await pressButton('Try again');

  expect(await screen.findByText('Sealing Oil')).toBeOnTheScreen();
});
