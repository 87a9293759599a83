import { act, screen } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createReportedReview } from '@test/factories/reviews';
import { createErrorResponse } from '@test/fakeApi';
import { renderWithApp } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { ReportedReviewList } from './ReportedReviewList';

/** Lists one review, which leaves the queue when `action` is requested. */
async function renderQueue(action: 'hide' | 'dismiss', response?: Response) {
  const items = [createReportedReview()];
  const routes = {
    'GET /editor/reviews': () => ({ items, nextOffset: null, totalCount: items.length }),
    [`POST /editor/reviews/{reviewId}/${action}`]: () => {
      items.pop();
      return response;
    },
  };
  const context = await createTestContext({ routes });
  await renderWithApp(<ReportedReviewList />, context);
  await screen.findByTestId('reported-review');
  return context;
}

async function dismissReports() {
  await pressButton('Dismiss');
  await pressButton('Dismiss reports');
}

test('dismisses the reports', async () => {
  await renderQueue('dismiss');

  await dismissReports();

  expect(await screen.findByText('All is calm')).toBeOnTheScreen();
});

test('hides the review after a confirmation', async () => {
  await renderQueue('hide');

  await pressButton('Hide review');
  await pressButton('Hide it');

  expect(await screen.findByText('Review hidden')).toBeOnTheScreen();
});

test('explains and removes a review that another editor has decided', async () => {
  await renderQueue('dismiss', createErrorResponse(409, 'already-decided'));

  await dismissReports();

  expect(await screen.findByText(/already decided/)).toBeOnTheScreen();
  expect(await screen.findByText('All is calm')).toBeOnTheScreen();
});

test('keeps the review in the queue when a decision cannot be sent', async () => {
  const { setOnline } = await renderQueue('dismiss');
  await act(() => setOnline(false));

  await dismissReports();

  expect(await screen.findByText(/Can’t reach Curlprint/)).toBeOnTheScreen();
  expect(screen.getByTestId('reported-review')).toBeOnTheScreen();
});
