import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createFavorite, createFavoriteRoutes } from '@test/factories/favorites';
import { createProduct } from '@test/factories/products';
import { renderWithApp } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { FavoriteButton } from './FavoriteButton';

const SAVE_LABEL = /to favorites$/;
const REMOVE_LABEL = /from favorites$/;

test('saves the product without a connection', async () => {
  const context = await createTestContext({ routes: createFavoriteRoutes() });
  context.setOnline(false);
  await renderWithApp(<FavoriteButton product={createProduct()} />, context);

  await pressButton(SAVE_LABEL);

  expect(await screen.findByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
});

test('undoing a removal sends the original note and date', async () => {
  const fields = { note: 'Best on damp hair', createdAt: '2026-03-04T05:06:07Z' };
  const favorite = createFavorite(fields);
  const context = await createTestContext({ routes: createFavoriteRoutes([favorite]) });
  await renderWithApp(<FavoriteButton product={favorite.product} />, context);

  await pressButton(REMOVE_LABEL);
  await pressButton('Undo');

  await waitFor(() =>
    expect(context.fakeApi.getRequests('PUT /favorites/{productId}')).toMatchObject([
      { body: fields },
    ]),
  );
});

test('says so when the phone cannot store the favorite', async () => {
  const context = await createTestContext({ routes: createFavoriteRoutes() });
  context.services.keyValueStorage.capacity = 0;
  await renderWithApp(<FavoriteButton product={createProduct()} />, context);

  await pressButton(SAVE_LABEL);

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SAVE_LABEL })).toBeOnTheScreen();
});

test('asks a guest to sign in', async () => {
  const context = await createTestContext({ status: 'guest' });
  await renderWithApp(<FavoriteButton product={createProduct()} />, context);

  await pressButton(SAVE_LABEL);

  expect(await screen.findByText('Sign in to save favorites')).toBeOnTheScreen();
});
