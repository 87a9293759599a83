import { screen } from '@testing-library/react-native';

import type { Product } from '@/api/schema';
import { createTestContext, type TestContextOptions } from '@test/createTestContext';
import { createFavorite, createFavoriteRoutes } from '@test/factories/favorites';
import {
  createIngredients,
  createLabel,
  createNeutralIngredients,
  createUnknownIngredient,
} from '@test/factories/labels';
import { createProductPage } from '@test/factories/productPages';
import { createProduct } from '@test/factories/products';
import {
  createHighPorosityProfile,
  createProductWithScore,
  createUnscoredProduct,
} from '@test/factories/scoredProducts';
import { createErrorResponse } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { CompareScreen } from './CompareScreen';

const OIL = createProductWithScore(84, {
  name: 'Oil',
  priceTier: 3,
  ratingAvg: 4.5,
  reviewCount: 8,
});
const GEL = createProductWithScore(66, { name: 'Gel', priceTier: null });

async function createContext(comparedProducts: Product[], options: TestContextOptions = {}) {
  const profile = createHighPorosityProfile({ avoid: ['silicones'] });
  const context = await createTestContext({ profile, products: comparedProducts, ...options });
  await context.getStores().compareSet.addProducts(comparedProducts.map(({ id }) => id));
  return context;
}

async function renderCompare(comparedProducts: Product[], options?: TestContextOptions) {
  await renderScreen(CompareScreen, await createContext(comparedProducts, options));
}

test.each([
  'Oil: Score 84, Great match',
  'Oil: 5 green, 0 amber, 0 red, 0 not recognized',
  'Oil: None',
  'Oil: Premium',
  'Oil: Rated 4.5 in 8 reviews',
  'Gel: Not listed',
  'Gel: No reviews yet',
])('has the cell "%s"', async (label) => {
  await renderCompare([OIL, GEL]);

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('says which product suits best, and why', async () => {
  await renderCompare([GEL, OIL]);

  expect(await screen.findByRole('heading', { name: 'Oil' })).toBeOnTheScreen();
  expect(screen.getByText('18 points ahead. Rich enough to seal moisture in.')).toBeOnTheScreen();
});

test('names an avoided ingredient that is not among the first five', async () => {
  await renderCompare([
    createProductWithScore(84, { name: 'Serum', extraIngredients: ['Dimethicone'] }),
  ]);

  expect(await screen.findByLabelText('Serum: Silicones')).toBeOnTheScreen();
  expect(screen.getByText('You avoid: Dimethicone')).toBeOnTheScreen();
});

test('qualifies "None" when an ingredient is not recognized', async () => {
  const label = createLabel([...createIngredients('Water', 'Honey'), createUnknownIngredient()]);

  await renderCompare([createProduct({ name: 'Mist', label })]);

  expect(await screen.findByLabelText('Mist: None found, 1 not recognized')).toBeOnTheScreen();
});

test('does not say "None" of a product without ingredients', async () => {
  await renderCompare([createUnscoredProduct({ name: 'Custard' })]);

  expect(await screen.findByLabelText('Custard: No score, Ingredients unknown')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Custard: None/)).toBeNull();
});

test('lists only the first five ingredients', async () => {
  await renderCompare([createProduct({ label: createLabel(createNeutralIngredients(6)) })]);

  expect(await screen.findByText('Solvent 5')).toBeOnTheScreen();
  expect(screen.queryByText('Solvent 6')).toBeNull();
});

test('shows a guest no scores', async () => {
  await renderCompare([OIL, GEL], { status: 'guest' });

  expect(await screen.findByText('Ingredient flags')).toBeOnTheScreen();
  expect(screen.queryByText('Your score')).toBeNull();
});

test('adds a product from the picker', async () => {
  const routes = { 'GET /products': () => createProductPage([GEL]) };
  await renderCompare([OIL], { products: [OIL, GEL], routes });

  await pressButton('Add a second');
  await pressButton(/^Gel,/);

  expect(await screen.findByLabelText('Gel: Score 66, OK')).toBeOnTheScreen();
});

test('removes one product', async () => {
  await renderCompare([OIL, GEL]);

  await pressButton('Remove Oil from Compare');

  expect(await screen.findByRole('button', { name: 'Add a second' })).toBeOnTheScreen();
  expect(screen.queryByText('Oil')).toBeNull();
});

test('undoes clearing the set', async () => {
  await renderCompare([OIL, GEL]);

  await pressButton('Clear all');
  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Add a third' })).toBeOnTheScreen();
});

test('offers to remove a product that has left the catalog', async () => {
  await renderCompare([OIL, GEL], { products: [OIL] });
  await screen.findByText('One product is no longer in the catalog.');

  await pressButton('Remove it');

  expect(await screen.findByRole('button', { name: 'Add a second' })).toBeOnTheScreen();
});

test('retries a product that failed to load', async () => {
  const context = await createContext([OIL]);
  context.fakeApi.handleOnce('GET /products/{productId}', () =>
    createErrorResponse(500, 'internal-error'),
  );
  await renderScreen(CompareScreen, context);

  await pressButton('Try again');

  expect(await screen.findByLabelText('Oil: Score 84, Great match')).toBeOnTheScreen();
});

test('offline, shows a favorite and explains the product that is not stored', async () => {
  const routes = createFavoriteRoutes([createFavorite(OIL)]);
  const context = await createContext([OIL, GEL], { routes });
  context.setOnline(false);

  await renderScreen(CompareScreen, context);

  expect(await screen.findByLabelText('Oil: Score 84, Great match')).toBeOnTheScreen();
  expect(screen.getByText(/isn’t saved on your phone/)).toBeOnTheScreen();
});
