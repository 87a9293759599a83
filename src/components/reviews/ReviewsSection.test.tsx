import { screen } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createProduct } from '@test/factories/products';
import { createOwnReview, createReview } from '@test/factories/reviews';
import { createReviewRoutes, type ReviewData } from '@test/fakeApi/reviews';
import { renderWithApp } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { ReviewsSection } from './ReviewsSection';

async function renderSection(
  data: ReviewData,
  { product = createProduct(), isOnline = true } = {},
) {
  const context = await createTestContext({ routes: createReviewRoutes(data) });
  context.setOnline(isOnline);
  return renderWithApp(<ReviewsSection product={product} />, context);
}

test('summarizes the average, the star distribution and the rebuy share', async () => {
  const reviews = [5, 5, 1].map((stars) => createReview({ stars, wouldRebuy: stars === 5 }));

  await renderSection({ reviews });

  expect(await screen.findByLabelText('3.7 out of 5 stars')).toBeOnTheScreen();
  expect(screen.getByLabelText('5 stars: 2 reviews')).toBeOnTheScreen();
  expect(screen.getByText('67% would buy again')).toBeOnTheScreen();
});

test('previews two reviews', async () => {
  await renderSection({ reviews: [createReview(), createReview(), createReview()] });

  expect(await screen.findAllByTestId('review')).toHaveLength(2);
});

test('opens a review photo by its public URL', async () => {
  const photoIds = ['photo-1', 'photo-2'];
  const { onNavigate } = await renderSection({ reviews: [createReview({ photoIds })] });

  await pressButton('Photo 2 of 2');

  expect(onNavigate).toHaveBeenCalledWith('PhotoViewer', {
    photoIds,
    initialIndex: 1,
    isPublic: true,
  });
});

test('invites the first review', async () => {
  await renderSection({ reviews: [] });

  expect(await screen.findByText('Be the first to review')).toBeOnTheScreen();
});

test('shows the own review while offline', async () => {
  const product = createProduct();

  await renderSection({ ownReviews: [createOwnReview({ product })] }, { product, isOnline: false });

  expect(await screen.findByText(/when you’re back online/)).toBeOnTheScreen();
  expect(screen.getByTestId('own-review')).toBeOnTheScreen();
});

test('is absent for a pending product', async () => {
  await renderSection({}, { product: createProduct({ status: 'pending' }) });

  expect(screen.queryByText('What members say')).not.toBeOnTheScreen();
});
