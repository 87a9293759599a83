import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext, type TestContextOptions } from '@test/createTestContext';
import { createProduct } from '@test/factories/products';
import { createOwnReview } from '@test/factories/reviews';
import { createProfile } from '@test/factories/users';
import { createReviewRoutes, type ReviewData } from '@test/fakeApi/reviews';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton, pressOption } from '@test/userActions';

import { ReviewFormScreen } from './ReviewFormScreen';

const product = createProduct();
const existingReview = createOwnReview({ product, stars: 2, text: 'Too heavy.' });

async function renderForm({ ownReviews, ...options }: ReviewData & TestContextOptions = {}) {
  const routes = createReviewRoutes({ ownReviews });
  const context = await createTestContext({ products: [product], routes, ...options });
  const { onGoBack } = await renderScreen(ReviewFormScreen, context, { productId: product.id });
  await screen.findByLabelText('Your review');

  async function findSentReview() {
    await waitFor(() => expect(context.fakeApi.getRequests('POST /reviews')).toHaveLength(1));
    return context.fakeApi.getRequests('POST /reviews')[0]?.body;
  }

  async function receiveExistingReview() {
    context.fakeApi.setRoutes(createReviewRoutes({ ownReviews: [existingReview] }));
    await act(context.synchronizeData);
  }

  return { ...context, onGoBack, findSentReview, receiveExistingReview };
}

async function postReview() {
  await pressOption('4 stars');
  await pressOption('No');
  await pressButton('Post review');
}

test('posts the answers, without the hair type by default', async () => {
  const { findSentReview } = await renderForm();

  await fillFields({ 'Your review': ' Nice slip. ' });
  await postReview();

  expect(await findSentReview()).toEqual({
    id: expect.any(String),
    productId: product.id,
    stars: 4,
    wouldRebuy: false,
    text: 'Nice slip.',
    photoIds: [],
    hairType: null,
  });
});

test('shares only the curl pattern and porosity of the profile', async () => {
  const hairType = { curlPattern: '4B', porosity: 'low' } as const;
  const { findSentReview } = await renderForm({ profile: createProfile(hairType) });

  await fireEvent.press(screen.getByRole('switch'));
  await postReview();

  expect((await findSentReview())?.hairType).toEqual(hairType);
});

test('uploads a photo with the review purpose', async () => {
  const { fakeApi } = await renderForm();
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });

  await postReview();

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /media')).toMatchObject([{ body: { purpose: 'review' } }]),
  );
});

test('requires the stars and the rebuy answer', async () => {
  await renderForm();

  await pressButton('Post review');

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  expect(screen.getByText('Choose yes or no.')).toBeOnTheScreen();
});

test('refuses text over the limit and keeps it', async () => {
  const text = 'x'.repeat(1001);
  await renderForm();

  await fillFields({ 'Your review': text });
  await postReview();

  expect(await screen.findByText(/1,000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(text);
});

test('a double tap saves one review', async () => {
  const { getStores } = await renderForm();

  await postReview();
  await pressButton('Post review');

  await waitFor(() => expect(getStores().unsentChanges.state.getState().changes).toEqual([]));
  expect(getStores().ownReviews.state.getState().records).toHaveLength(1);
});

test('stays open when the device cannot store the review', async () => {
  const { services, onGoBack } = await renderForm();
  services.keyValueStorage.capacity = 0;

  await postReview();

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(onGoBack).not.toHaveBeenCalled();
});

test('edits the existing review instead of creating another', async () => {
  const { findSentReview } = await renderForm({ ownReviews: [existingReview] });

  await pressOption('5 stars');
  await pressButton('Save changes');

  expect(await findSentReview()).toMatchObject({
    id: existingReview.id,
    stars: 5,
    text: 'Too heavy.',
  });
});

test('edits a review whose product is not on the device', async () => {
  await renderForm({ ownReviews: [existingReview], products: [] });

  expect(screen.getByLabelText('Your review')).toHaveDisplayValue('Too heavy.');
});

test('opens a review from another device that arrives before any input', async () => {
  const { receiveExistingReview } = await renderForm();

  await receiveExistingReview();

  expect(await screen.findByDisplayValue('Too heavy.')).toBeOnTheScreen();
});

test('a review from another device does not replace typed text', async () => {
  const { receiveExistingReview } = await renderForm();
  await fillFields({ 'Your review': 'Nice slip.' });

  await receiveExistingReview();

  expect(screen.getByLabelText('Your review')).toHaveDisplayValue('Nice slip.');
});

test('deletes the review after a confirmation', async () => {
  const { getStores, onGoBack } = await renderForm({ ownReviews: [existingReview] });

  await pressButton('Delete review');
  await pressButton('Delete');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(getStores().ownReviews.state.getState().records).toEqual([]);
});
