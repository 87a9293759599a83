import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Product } from '@/api/schema';
import {
  createTestContext,
  restartContext,
  type TestContextOptions,
} from '@test/createTestContext';
import { createFavorite, createFavoriteRoutes } from '@test/factories/favorites';
import { createIngredients, createLabel } from '@test/factories/labels';
import { createProduct } from '@test/factories/products';
import { createProfile } from '@test/factories/users';
import { createErrorResponse } from '@test/fakeApi';
import { createReviewRoutes } from '@test/fakeApi/reviews';
import { renderScreen } from '@test/renderWithApp';

import { ProductScreen } from './ProductScreen';

const PRODUCT_ROUTE = 'GET /products/{productId}';
const ALTERNATIVES_ROUTE = 'GET /products/{productId}/alternatives';

function createContext(product: Product, { routes, ...options }: TestContextOptions = {}) {
  return createTestContext({
    products: [product],
    routes: { [ALTERNATIVES_ROUTE]: () => [], ...createReviewRoutes(), ...routes },
    ...options,
  });
}

async function renderProduct(product: Product, options?: TestContextOptions) {
  const context = await createContext(product, options);
  const { onNavigate } = await renderScreen(ProductScreen, context, { productId: product.id });
  await screen.findByRole('heading', { name: product.name });
  return { context, onNavigate };
}

describe('the score', () => {
  test('of a scanned product is in the first render, with no second product request', async () => {
    const product = createProduct();
    const context = await createContext(product);
    await context.getStores().recentScans.lookUpBarcode(product.barcode!);

    await renderScreen(ProductScreen, context, { productId: product.id });

    expect(screen.getByRole('img', { name: 'Score 60, OK' })).toBeOnTheScreen();
    expect(context.fakeApi.getRequests(PRODUCT_ROUTE)).toEqual([]);
  });

  test('follows a profile edit made offline', async () => {
    const label = createLabel(createIngredients('Water', 'Dimethicone'));
    const { context } = await renderProduct(createProduct({ label }));

    await act(async () => {
      context.setOnline(false);
      await context.getStores().profile.saveProfile(createProfile({ avoid: ['silicones'] }));
    });

    expect(screen.getByRole('img', { name: 'Score 35, Avoid' })).toBeOnTheScreen();
  });

  test('is replaced by a prompt for a member without a profile', async () => {
    await renderProduct(createProduct(), { profile: null });

    expect(screen.getByRole('button', { name: 'Build my profile' })).toBeOnTheScreen();
  });
});

test('shows the share of reviewers who would buy again', async () => {
  await renderProduct(createProduct({ reviewCount: 3, ratingAvg: 4, rebuyCount: 2 }));

  expect(screen.getByText('· 67% would buy again')).toBeOnTheScreen();
});

test('opens the reviews from the rating', async () => {
  const product = createProduct({ reviewCount: 3, ratingAvg: 4 });
  const { onNavigate } = await renderProduct(product);

  await fireEvent.press(screen.getByRole('button', { name: /^Rated 4.0 in 3 reviews/ }));

  expect(onNavigate).toHaveBeenCalledWith('Reviews', { productId: product.id });
});

describe('"Score its ingredients"', () => {
  test('opens Scan in ingredients mode for the product', async () => {
    const product = createProduct({
      label: createLabel([], { unscoredReason: 'ingredients-unknown' }),
    });
    const { onNavigate } = await renderProduct(product);

    await fireEvent.press(screen.getByRole('button', { name: 'Score its ingredients' }));

    expect(onNavigate).toHaveBeenCalledWith('Scan', {
      mode: 'ingredients',
      barcode: product.barcode,
      productId: product.id,
      productName: product.name,
    });
  });

  test('is not offered for a chemical treatment', async () => {
    const label = createLabel(undefined, { unscoredReason: 'chemical-treatment' });

    await renderProduct(createProduct({ label }));

    expect(screen.getByRole('heading', { name: 'Chemical treatment' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Score its ingredients' })).toBeNull();
  });
});

describe('better matches', () => {
  const alternative = createProduct({ name: 'Richer Cream' });
  const routes = { [ALTERNATIVES_ROUTE]: () => [alternative] };

  test('open their own page', async () => {
    const { onNavigate } = await renderProduct(createProduct(), { routes });

    await fireEvent.press(await screen.findByText('Richer Cream'));

    expect(onNavigate).toHaveBeenCalledWith('Product', { productId: alternative.id });
  });

  test('are hidden while the server has an outdated profile', async () => {
    const { context } = await renderProduct(createProduct(), { routes });
    await screen.findByText('Richer Cream');

    await act(async () => {
      context.setOnline(false);
      await context.getStores().profile.saveProfile(createProfile({ customAvoid: ['glycerin'] }));
    });

    expect(screen.queryByText('Richer Cream')).toBeNull();
  });

  test('are not requested for a guest', async () => {
    const { context } = await renderProduct(createProduct(), { status: 'guest' });

    expect(context.fakeApi.getRequests(ALTERNATIVES_ROUTE)).toEqual([]);
  });

  test('can fail without hiding the score', async () => {
    await renderProduct(createProduct(), {
      routes: { [ALTERNATIVES_ROUTE]: () => createErrorResponse(500, 'internal-error') },
    });

    expect(await screen.findByText('Better matches didn’t load')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Score 60, OK' })).toBeOnTheScreen();
  });
});

describe('loading the product', () => {
  test('shows a viewed product after a restart offline', async () => {
    const product = createProduct();
    const context = await createContext(product);
    await context.getStores().recentScans.lookUpBarcode(product.barcode!);
    context.setOnline(false);

    await renderScreen(ProductScreen, await restartContext(context), { productId: product.id });

    expect(await screen.findByRole('img', { name: 'Score 60, OK' })).toBeOnTheScreen();
    expect(screen.getByText('You’re offline. This is your saved copy.')).toBeOnTheScreen();
  });

  test('scores a favorite from its summary when it is offline and not cached', async () => {
    const product = createProduct();
    const context = await createContext(product, {
      routes: createFavoriteRoutes([createFavorite(product)]),
    });
    context.setOnline(false);

    await renderScreen(ProductScreen, context, { productId: product.id });

    expect(await screen.findByText(/explanations will load when you’re back/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Score 60, OK' })).toBeOnTheScreen();
  });

  test('loads an uncached product after reconnecting', async () => {
    const product = createProduct();
    const context = await createContext(product);
    context.setOnline(false);
    await renderScreen(ProductScreen, context, { productId: product.id });
    await screen.findByRole('heading', { name: 'You’re offline' });

    await act(() => context.setOnline(true));

    expect(await screen.findByRole('heading', { name: product.name })).toBeOnTheScreen();
  });

  test('retries after a server error', async () => {
    const product = createProduct();
    const context = await createContext(product);
    context.fakeApi.handleOnce(PRODUCT_ROUTE, () => createErrorResponse(500, 'internal-error'));
    await renderScreen(ProductScreen, context, { productId: product.id });

    await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('heading', { name: product.name })).toBeOnTheScreen();
  });

  test('offers Search for a product that does not exist', async () => {
    const { onNavigate } = await renderScreen(ProductScreen, await createTestContext(), {
      productId: createProduct().id,
    });

    await fireEvent.press(await screen.findByRole('button', { name: 'Search the catalog' }));

    expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'SearchTab' });
  });
});
