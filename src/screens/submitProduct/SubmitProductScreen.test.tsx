import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createProduct } from '@test/factories/products';
import { createSubmission } from '@test/factories/submissions';
import type { Routes } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton, pressOption } from '@test/userActions';

import { SubmitProductScreen } from './SubmitProductScreen';

const SUBMIT_ROUTE = 'POST /products';
const BARCODE_ROUTE = 'GET /submissions/barcode/{code}';
const FIELD_VALUES = {
  Barcode: '0 36000-29145 2',
  'Product name': ' Moon Milk ',
  Brand: 'Willow Kin',
  'Ingredient list': 'Water, Honey',
};

async function renderForm(routes: Routes = {}, params?: object) {
  const context = await createTestContext({
    routes: { [SUBMIT_ROUTE]: () => createSubmission(), ...routes },
  });
  const getSentBody = () => context.fakeApi.getRequests(SUBMIT_ROUTE)[0]?.body;
  return { context, getSentBody, ...(await renderScreen(SubmitProductScreen, context, params)) };
}

async function fillForm(overrides: Partial<typeof FIELD_VALUES> = {}) {
  await fillFields({ ...FIELD_VALUES, ...overrides });
  await pressOption('Leave-in');
}

test('sends the normalized values', async () => {
  const { getSentBody } = await renderForm();

  await fillForm();
  await pressButton('Submit for review');

  const expectedBody = { barcode: '0036000291452', name: 'Moon Milk', category: 'leave-in' };
  await waitFor(() => expect(getSentBody()).toMatchObject(expectedBody));
});

test('opens My submissions after queueing offline', async () => {
  const { context, onNavigate } = await renderForm();
  context.fakeApi.setOffline(true);

  await fillForm();
  await pressButton('Submit for review');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('MySubmissions', undefined));
});

test('starts from the values of a scan', async () => {
  await renderForm({}, { barcode: '0036000291452', labelText: 'Water, Honey' });

  expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('0 36000 29145 2');
  expect(screen.getByLabelText('Ingredient list')).toHaveDisplayValue('Water, Honey');
});

test('names a wrong check digit', async () => {
  await renderForm();

  await fillForm({ Barcode: '036000291453' });
  await pressButton('Submit for review');

  expect(await screen.findByText(/the check digit, doesn’t match/)).toBeOnTheScreen();
});

test('links to the existing product as soon as the barcode is known', async () => {
  const product = createProduct();
  const routes = { [BARCODE_ROUTE]: () => ({ isAvailable: false, product }) };
  const { onNavigate } = await renderForm(routes, { barcode: product.barcode });

  await pressButton('Open the existing product');

  expect(onNavigate).toHaveBeenCalledWith('Product', { productId: product.id });
});

test('does not submit a barcode that another member has submitted', async () => {
  const routes = { [BARCODE_ROUTE]: () => ({ isAvailable: false, product: null }) };
  const { getSentBody } = await renderForm(routes);
  await fillForm();
  await screen.findByText('This one has already been submitted');

  await pressButton('Submit for review');

  expect(await screen.findByText(/can’t be submitted again/)).toBeOnTheScreen();
  expect(getSentBody()).toBeUndefined();
});

test('revises a pending submission under its id, despite its own barcode', async () => {
  const product = createProduct({ status: 'pending' });
  const routes = {
    'GET /submissions': () => [createSubmission({}, product)],
    [BARCODE_ROUTE]: () => ({ isAvailable: false, product }),
  };
  const { context, getSentBody } = await renderForm(routes, { submissionId: product.id });
  await waitFor(() => expect(context.queryClient.isFetching()).toBe(0));

  await fillFields({ Brand: 'Willow Kin' });
  await pressButton('Submit for review');

  const expectedBody = { id: product.id, name: product.name, brand: 'Willow Kin' };
  await waitFor(() => expect(getSentBody()).toMatchObject(expectedBody));
});

test('explains the limit of ten pending submissions', async () => {
  await renderForm({
    'GET /submissions': () => Array.from({ length: 10 }, () => createSubmission()),
  });

  expect(await screen.findByText('You have 10 awaiting review')).toBeOnTheScreen();
});

test('keeps the form when the submission cannot be stored', async () => {
  const { context, onNavigate } = await renderForm();
  await fillForm();
  context.services.keyValueStorage.capacity = 0;

  await pressButton('Submit for review');

  expect(await screen.findByText(/Couldn’t save this on your phone/)).toBeOnTheScreen();
  expect(onNavigate).not.toHaveBeenCalled();
});
