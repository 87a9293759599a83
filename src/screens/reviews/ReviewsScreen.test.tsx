import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext, type TestContextOptions } from '@test/createTestContext';
import { createProduct } from '@test/factories/products';
import { createOwnReview, createReview } from '@test/factories/reviews';
import { createProfile, createUser } from '@test/factories/users';
import { createErrorResponse } from '@test/fakeApi';
import { createReviewRoutes, type ReviewData } from '@test/fakeApi/reviews';
import { renderScreen } from '@test/renderWithApp';
import { pressButton, pressOption } from '@test/userActions';

import { ReviewsScreen } from './ReviewsScreen';

const product = createProduct();

async function renderReviews({
  reviews = [createReview()],
  ownReviews,
  ...options
}: ReviewData & TestContextOptions = {}) {
  const routes = { ...createReviewRoutes({ reviews, ownReviews }), ...options.routes };
  const context = await createTestContext({ ...options, products: [product], routes });
  const { onNavigate } = await renderScreen(ReviewsScreen, context, { productId: product.id });
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toEqual([]));
  const getLastQuery = () => context.fakeApi.getRequests('GET /reviews').at(-1)?.query;
  return { ...context, onNavigate, getLastQuery };
}

test('names the author of a kept review "Former member"', async () => {
  await renderReviews({ status: 'guest', reviews: [createReview({ author: null })] });

  expect(screen.getByText('Former member')).toBeOnTheScreen();
});

test('marks an edited review', async () => {
  await renderReviews({ reviews: [createReview({ updatedAt: '2026-11-01T12:00:00Z' })] });

  expect(screen.getByText(/· Edited$/)).toBeOnTheScreen();
});

test('expands long text', async () => {
  const text = 'Soft. '.repeat(100).trim();
  await renderReviews({ reviews: [createReview({ text })] });

  await pressButton('Read more');

  expect(screen.getByText(text)).not.toHaveProp('numberOfLines');
});

test('shows the own review once, apart from the list', async () => {
  const user = createUser();
  const reviews = [createReview({ author: user, text: 'Mine' })];

  await renderReviews({ user, reviews, ownReviews: [createOwnReview({ product, text: 'Mine' })] });

  expect(screen.getAllByText('Mine')).toHaveLength(1);
});

test('requests the most helpful reviews', async () => {
  const { getLastQuery } = await renderReviews();

  await pressOption('Most helpful');

  await waitFor(() => expect(getLastQuery()?.get('sort')).toBe('helpful'));
});

test('filters by the curl family and porosity of the profile', async () => {
  const profile = createProfile({ curlPattern: '4B', porosity: 'low' });
  const { getLastQuery } = await renderReviews({ profile });

  await pressOption('Hair like mine');

  await waitFor(() => expect(getLastQuery()?.get('porosity')).toBe('low'));
  expect(getLastQuery()?.getAll('curlPatterns')).toEqual(['4A', '4B', '4C']);
});

test('the hair filter opens profile setup for a member without a profile', async () => {
  const { onNavigate } = await renderReviews({ profile: null });

  await pressOption('Hair like mine');

  expect(onNavigate).toHaveBeenCalledWith('ProfileSetup', undefined);
});

test('counts a vote at once while offline', async () => {
  const { setOnline } = await renderReviews({ reviews: [createReview({ helpfulCount: 2 })] });
  await act(() => setOnline(false));

  await pressOption('Helpful, 2 votes');

  expect(await screen.findByRole('checkbox', { name: 'Helpful, 3 votes' })).toBeChecked();
});

test('removes an earlier vote', async () => {
  const review = createReview({ helpfulCount: 2, hasViewerVote: true });
  const routes = { 'GET /me/helpful-votes': () => [{ reviewId: review.id }] };
  await renderReviews({ reviews: [review], routes });

  await pressOption('Helpful, 2 votes');

  expect(await screen.findByRole('checkbox', { name: 'Helpful, 1 vote' })).not.toBeChecked();
});

test('asks a guest to sign in to vote', async () => {
  await renderReviews({ status: 'guest' });

  await pressOption(/^Helpful/);

  expect(await screen.findByText('Sign in to join in')).toBeOnTheScreen();
});

test('reporting sends the reason and removes the review from the list', async () => {
  const { fakeApi } = await renderReviews();

  await pressButton(/^More options/);
  await pressButton(/^Report review/);
  await pressOption(/^Off topic/);
  await pressButton('Send report');

  expect(await screen.findByText('No other reviews to show.')).toBeOnTheScreen();
  await waitFor(() =>
    expect(fakeApi.getRequests('PUT /reviews/{reviewId}/report')).toMatchObject([
      { body: { reason: 'off-topic' } },
    ]),
  );
});

test('blocking removes the reviews of the author until it is undone', async () => {
  await renderReviews();

  await pressButton(/^More options/);
  await pressButton(/^Block member/);
  await screen.findByText('No other reviews to show.');
  await pressButton('Undo');

  expect(await screen.findByTestId('review')).toBeOnTheScreen();
});

test('a former member cannot be blocked', async () => {
  await renderReviews({ reviews: [createReview({ author: null })] });

  await pressButton(/^More options/);

  await screen.findByText('Report review');
  expect(screen.queryByText('Block member')).not.toBeOnTheScreen();
});

test('appends the next page without repeating a shifted review', async () => {
  const shiftedReview = createReview();
  const firstPage = { items: [shiftedReview], nextOffset: 1 };
  const lastPage = { items: [shiftedReview, createReview({ text: 'Older' })], nextOffset: null };
  const context = await createTestContext({ routes: createReviewRoutes() });
  context.fakeApi.setRoutes({
    'GET /reviews': ({ query }) => (query.get('offset') === '0' ? firstPage : lastPage),
  });
  await renderScreen(ReviewsScreen, context, { productId: product.id });

  await fireEvent(await screen.findByText(shiftedReview.text), 'endReached');

  await screen.findByText('Older');
  expect(screen.getAllByTestId('review')).toHaveLength(2);
});

test('retries after a failed load', async () => {
  const routes = { 'GET /reviews': () => createErrorResponse(500, 'internal-error') };
  const { fakeApi } = await renderReviews({ routes });
  fakeApi.setRoutes(createReviewRoutes({ reviews: [createReview()] }));

  await pressButton('Try again');

  expect(await screen.findByTestId('review')).toBeOnTheScreen();
});
