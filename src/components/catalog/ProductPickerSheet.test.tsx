import { fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createFavorite, createFavoriteRoutes } from '@test/factories/favorites';
import { createProductPage } from '@test/factories/productPages';
import { createProduct } from '@test/factories/products';
import { renderWithApp } from '@test/renderWithApp';

import { ProductPickerSheet } from './ProductPickerSheet';

const FAVORITE = createProduct({ name: 'Twist Cream' });
const GEL = createProduct({ name: 'Flaxseed Gel' });

async function renderPicker({ isOnline = true, addedProductIds = [] as string[] } = {}) {
  const context = await createTestContext({
    routes: {
      ...createFavoriteRoutes([createFavorite(FAVORITE)]),
      'GET /products': ({ query }) =>
        createProductPage(
          [FAVORITE, GEL].filter(({ name }) => name.includes(query.get('q') ?? '')),
        ),
    },
  });
  context.fakeApi.setOffline(!isOnline);
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  await renderWithApp(
    <ProductPickerSheet visible addedProductIds={addedProductIds} {...handlers} />,
    context,
  );
  return handlers;
}

test('returns the selected product and closes', async () => {
  const { onSelect, onClose } = await renderPicker();

  await fireEvent.press(await screen.findByText('Flaxseed Gel'));

  expect(onSelect).toHaveBeenCalledWith(GEL);
  expect(onClose).toHaveBeenCalled();
});

test('lists a favorite once although the catalog returns it too', async () => {
  await renderPicker();
  await screen.findByText('Flaxseed Gel');

  expect(screen.getAllByText('Twist Cream')).toHaveLength(1);
});

test('says when neither a favorite nor a catalog product matches', async () => {
  await renderPicker();

  await fireEvent.changeText(screen.getByRole('searchbox'), 'mousse');

  expect(await screen.findByText(/No product matches that/)).toBeOnTheScreen();
});

test('offers the favorites offline', async () => {
  await renderPicker({ isOnline: false });

  expect(await screen.findByText(/only your favorites are available/)).toBeOnTheScreen();
  expect(screen.getByText('Twist Cream')).toBeOnTheScreen();
});

test('disables a product that is already added', async () => {
  await renderPicker({ addedProductIds: [GEL.id] });

  expect(await screen.findByRole('button', { name: /^Flaxseed Gel.*Added$/ })).toBeDisabled();
});
