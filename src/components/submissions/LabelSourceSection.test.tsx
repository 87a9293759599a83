import { screen } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createProduct } from '@test/factories/products';
import { renderWithApp } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { LabelSourceSection } from './LabelSourceSection';

test('shows the date and the source of the label', async () => {
  const labelUpdatedAt = new Date(2020, 2, 5).toISOString();
  const product = createProduct({ labelUpdatedAt, source: 'Example Database' });

  await renderWithApp(<LabelSourceSection product={product} />, await createTestContext());

  expect(screen.getByText('Last updated March 5, 2020')).toBeOnTheScreen();
  expect(screen.getByText('Source: Example Database')).toBeOnTheScreen();
});

test('asks a guest to sign in before a correction', async () => {
  const context = await createTestContext({ status: 'guest' });
  await renderWithApp(<LabelSourceSection product={createProduct()} />, context);

  await pressButton(/^My label is different/);

  expect(await screen.findByText(/^Sign in to/)).toBeOnTheScreen();
});
