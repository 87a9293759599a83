import { screen, waitFor } from '@testing-library/react-native';

import type { Product, Submission } from '@/api/schema';
import { createTestContext } from '@test/createTestContext';
import { createProduct } from '@test/factories/products';
import { createSubmission } from '@test/factories/submissions';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton } from '@test/userActions';

import { LabelCorrectionScreen } from './LabelCorrectionScreen';

const CORRECTION_ROUTE = 'POST /products/{productId}/corrections';

async function renderForm(product: Product, submissions: Submission[] = []) {
  const context = await createTestContext({
    products: [product],
    routes: { 'GET /submissions': () => submissions, [CORRECTION_ROUTE]: () => createSubmission() },
  });
  await renderScreen(LabelCorrectionScreen, context, { productId: product.id });
  return { getRequest: () => context.fakeApi.getRequests(CORRECTION_ROUTE)[0] };
}

test('sends the corrected list for the product', async () => {
  const product = createProduct();
  const { getRequest } = await renderForm(product);

  await fillFields({ 'Ingredient list': 'Water, Honey' });
  await pressButton('Send correction');

  const expectedRequest = {
    params: { productId: product.id },
    body: { labelText: 'Water, Honey' },
  };
  await waitFor(() => expect(getRequest()).toMatchObject(expectedRequest));
});

test('refuses the list that the catalog already has', async () => {
  await renderForm(createProduct());

  await pressButton('Start from our list');
  await pressButton('Send correction');

  expect(await screen.findByText(/That’s the list we already have/)).toBeOnTheScreen();
});

test('revises an unpublished correction instead of adding a second', async () => {
  const product = createProduct();
  const correction = createSubmission({ kind: 'correction' }, product);
  const { getRequest } = await renderForm(product, [correction]);

  await pressButton('Send correction');

  await waitFor(() => expect(getRequest()?.body.id).toBe(correction.id));
});
