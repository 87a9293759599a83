import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext, type TestContextOptions } from '@test/createTestContext';
import { createFavorite } from '@test/factories/favorites';
import { createIngredients, createLabel } from '@test/factories/labels';
import { createProductPage } from '@test/factories/productPages';
import { createBarcode, createProduct } from '@test/factories/products';
import { createProfile } from '@test/factories/users';
import { createErrorResponse } from '@test/fakeApi';
import type { RouteHandler } from '@test/fakeApi/server';
import { renderScreen } from '@test/renderWithApp';

import { SearchScreen } from './SearchScreen';

const SEARCH_ROUTE = 'GET /products';
const CREAM = createProduct({ name: 'Twist Cream' });
const CUSTARD = createProduct({ name: 'Flaxseed Custard' });

async function renderSearch(
  handleSearch: RouteHandler = () => createProductPage([CREAM]),
  options: TestContextOptions = {},
) {
  const context = await createTestContext({
    ...options,
    routes: {
      ...options.routes,
      [SEARCH_ROUTE]: handleSearch,
      'GET /products/count': () => ({ publishedCount: 1200 }),
    },
  });
  const { onNavigate } = await renderScreen(SearchScreen, context);
  await screen.findByText('1,200 products analyzed');
  const listQueries = () =>
    context.fakeApi.getRequests(SEARCH_ROUTE).map(({ query }) => Object.fromEntries(query));
  return { context, onNavigate, listQueries };
}

const enterText = (text: string) => fireEvent.changeText(screen.getByRole('searchbox'), text);
const pressText = async (text: string) => fireEvent.press(await screen.findByText(text));

describe('results', () => {
  test('show a member’s score', async () => {
    await renderSearch();

    expect(await screen.findByText('60 · OK')).toBeOnTheScreen();
  });

  test('name the avoid-list entry that a product violates', async () => {
    const serum = createProduct({ label: createLabel(createIngredients('Water', 'Dimethicone')) });

    await renderSearch(() => createProductPage([serum]), {
      profile: createProfile({ avoid: ['silicones'] }),
    });

    expect(await screen.findByText('Silicones')).toBeOnTheScreen();
  });

  test('open Product detail', async () => {
    const { onNavigate } = await renderSearch();

    await pressText('Twist Cream');

    expect(onNavigate).toHaveBeenCalledWith('Product', { productId: CREAM.id });
  });

  test('follow the trimmed text', async () => {
    await renderSearch(({ query }) =>
      createProductPage(query.get('q') === 'flax' ? [CUSTARD] : []),
    );

    await enterText('  flax ');

    expect(await screen.findByText('Flaxseed Custard')).toBeOnTheScreen();
  });

  test('stay on screen while the next query loads', async () => {
    const { context, listQueries } = await renderSearch();
    await screen.findByText('Twist Cream');
    const sendResponse = context.fakeApi.delayNextResponse(SEARCH_ROUTE);

    await enterText('flax');
    await waitFor(() => expect(listQueries()).toHaveLength(2));

    expect(screen.getByText('Twist Cream')).toBeOnTheScreen();
    await act(sendResponse);
  });

  test('say when they match a corrected spelling', async () => {
    await renderSearch(() => createProductPage([CREAM], { isFuzzyMatch: true }));

    expect(await screen.findByText('No exact match. Showing similar names.')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  const firstPage = createProductPage([CREAM], { nextOffset: 1 });

  test('lists a product once when two pages hold it', async () => {
    await renderSearch(({ query }) =>
      query.get('offset') === '0' ? firstPage : createProductPage([CREAM, CUSTARD]),
    );

    expect(await screen.findByText('2 products')).toBeOnTheScreen();
  });

  test('keeps the first page when the second fails, and retries it', async () => {
    const handleSearch = jest
      .fn()
      .mockReturnValueOnce(firstPage)
      .mockReturnValueOnce(createErrorResponse(500, 'internal-error'))
      .mockReturnValueOnce(createProductPage([CUSTARD]));
    await renderSearch(handleSearch);
    await screen.findByText('More products didn’t load');
    expect(screen.getByText('Twist Cream')).toBeOnTheScreen();

    await pressText('Try again');

    expect(await screen.findByText('Flaxseed Custard')).toBeOnTheScreen();
  });

  test('loads a failed page by itself after reconnecting', async () => {
    const { context } = await renderSearch(({ query }) =>
      query.get('offset') === '0' ? firstPage : Promise.reject(new TypeError('Network failed')),
    );
    await screen.findByText('More products didn’t load');
    context.fakeApi.setRoutes({
      [SEARCH_ROUTE]: ({ query }) =>
        query.get('offset') === '0' ? firstPage : createProductPage([CUSTARD]),
    });

    await act(context.synchronizeData);

    expect(await screen.findByText('Flaxseed Custard')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('combine in one query', async () => {
    const { listQueries } = await renderSearch();

    for (const text of ['Category', 'Gel', 'Any score', 'Score 75+', 'Nothing I avoid']) {
      await pressText(text);
    }

    const expected = { category: 'gel', minScore: '75', excludeAvoided: 'true' };
    await waitFor(() => expect(listQueries().at(-1)).toMatchObject(expected));
  });

  test('can be cleared when nothing passes them', async () => {
    await renderSearch(({ query }) =>
      createProductPage(query.has('excludeAvoided') ? [] : [CREAM]),
    );
    await pressText('Nothing I avoid');

    await pressText('Clear filters');

    expect(await screen.findByText('Twist Cream')).toBeOnTheScreen();
  });

  test('ask a guest to sign in for a score filter', async () => {
    await renderSearch(undefined, { status: 'guest' });

    await pressText('Any score');

    expect(await screen.findByText('Sign in to see scores')).toBeOnTheScreen();
  });

  test('ask a member without a profile to build one', async () => {
    await renderSearch(undefined, { profile: null });

    await pressText('Nothing I avoid');

    expect(screen.getByLabelText('Build your hair profile')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Nothing I avoid' })).not.toBeChecked();
  });
});

describe('no match', () => {
  const barcode = createBarcode();

  test.each([
    ['Scan its barcode', 'Scan', undefined],
    ['Score its ingredients', 'Scan', { mode: 'ingredients', barcode }],
    ['Submit this product', 'SubmitProduct', { barcode }],
  ])('"%s" opens %s for a searched barcode', async (label, routeName, params) => {
    const { onNavigate } = await renderSearch(({ query }) =>
      createProductPage(query.get('q') ? [] : [CREAM]),
    );
    await enterText(barcode);
    await screen.findByText('No match. Scan or submit it.');

    await pressText(label);

    expect(onNavigate).toHaveBeenCalledWith(routeName, params);
  });

  test('a submission starts with the searched name', async () => {
    const { onNavigate } = await renderSearch(({ query }) =>
      createProductPage(query.get('q') ? [] : [CREAM]),
    );
    await enterText('Moon Mist');

    await pressText('Submit this product');

    expect(onNavigate).toHaveBeenCalledWith('SubmitProduct', { name: 'Moon Mist' });
  });
});

describe('offline', () => {
  const GEL = createFavorite({ name: 'Flaxseed Gel', category: 'gel' });
  const MASK = createFavorite({ name: 'Flaxseed Mask', category: 'mask' });

  async function searchOffline(text: string) {
    const { context } = await renderSearch(undefined, {
      routes: { 'GET /favorites': () => [GEL, MASK] },
    });
    await screen.findByText('Twist Cream');
    await act(() => context.setOnline(false));
    await enterText(text);
    await screen.findByText(/the matches saved on your phone/);
  }

  test('lists the stored products that match the text', async () => {
    await searchOffline('flax gel');

    expect(screen.getByText('Flaxseed Gel')).toBeOnTheScreen();
    expect(screen.queryByText('Flaxseed Mask')).toBeNull();
  });

  test('applies the category filter', async () => {
    await searchOffline('flax');

    await pressText('Category');
    await pressText('Mask');

    expect(await screen.findByText('1 product')).toBeOnTheScreen();
    expect(screen.getByText('Flaxseed Mask')).toBeOnTheScreen();
  });

  test('applies the score filter', async () => {
    await searchOffline('flax');

    await pressText('Any score');
    await pressText('Score 75+');

    expect(await screen.findByText(/Nothing on your phone matches/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('a search made offline runs after reconnecting', async () => {
    const { context } = await renderSearch();
    await act(() => context.setOnline(false));
    await enterText('cream');
    await screen.findByRole('heading', { name: 'You’re offline' });

    await act(() => context.setOnline(true));

    expect(await screen.findByText('Twist Cream')).toBeOnTheScreen();
  });

  test('a server error is not shown as "No match"', async () => {
    await renderSearch(() => createErrorResponse(503, 'service-unavailable'));

    expect(await screen.findByText(/Curlprint is unavailable right now/)).toBeOnTheScreen();
    expect(screen.queryByText(/No match/)).toBeNull();
  });
});
