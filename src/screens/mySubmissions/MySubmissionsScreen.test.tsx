import { screen, waitFor } from '@testing-library/react-native';

import type { ErrorCode, ErrorResponse, Submission } from '@/api/schema';
import { createTestContext, restartContext } from '@test/createTestContext';
import { createSubmission } from '@test/factories/submissions';
import { createErrorResponse } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { MySubmissionsScreen } from './MySubmissionsScreen';

const DELETE_ROUTE = 'DELETE /submissions/{submissionId}';

async function renderSubmission(submission: Submission) {
  const context = await createTestContext({
    routes: { 'GET /submissions': () => [submission], [DELETE_ROUTE]: () => undefined },
  });
  return { context, ...(await renderScreen(MySubmissionsScreen, context)) };
}

/** Renders, after a restart, a submission that the server has refused. */
async function renderRefusedSubmission(code: ErrorCode, overrides?: Partial<ErrorResponse>) {
  const submission = createSubmission({ labelText: 'Water, Moon Dust' });
  const previousContext = await createTestContext({
    routes: {
      'GET /submissions': () => [],
      'POST /products': () => createErrorResponse(409, code, overrides),
    },
  });
  await previousContext.getStores().submissions.saveSubmission(submission);
  const context = await restartContext(previousContext);
  const navigation = await renderScreen(MySubmissionsScreen, context);
  await screen.findByText('Not sent');
  return { context, submission, ...navigation };
}

test('opens a pending product', async () => {
  const submission = createSubmission();
  const { onNavigate } = await renderSubmission(submission);

  await pressButton(/Awaiting review/);

  expect(onNavigate).toHaveBeenCalledWith('Product', { productId: submission.product.id });
});

test('opens a rejected correction in the correction form', async () => {
  const submission = createSubmission({
    kind: 'correction',
    status: 'rejected',
    rejectReason: 'Blurred.',
  });
  const { onNavigate } = await renderSubmission(submission);

  await pressButton('Fix and resubmit');

  expect(onNavigate).toHaveBeenCalledWith('LabelCorrection', { productId: submission.product.id });
});

test('withdraws a submission after confirmation', async () => {
  const { context } = await renderSubmission(createSubmission());

  await pressButton(/^Options for/);
  await pressButton('Withdraw');
  await screen.findByText('Withdraw this submission?');
  await pressButton('Withdraw');

  await waitFor(() => expect(context.fakeApi.getRequests(DELETE_ROUTE)).toHaveLength(1));
});

test('keeps a refused submission with its text and the reason', async () => {
  await renderRefusedSubmission('barcode-awaiting-review');

  expect(screen.getByText('Water, Moon Dust')).toBeOnTheScreen();
  expect(screen.getByText(/has already been submitted/)).toBeOnTheScreen();
});

test('links a refused duplicate to the existing product', async () => {
  const productId = 'existing-id';
  const { onNavigate } = await renderRefusedSubmission('duplicate-barcode', { productId });

  await pressButton('Open the existing product');

  expect(onNavigate).toHaveBeenCalledWith('Product', { productId });
});

test('retries a submission that was past the limit', async () => {
  const { context, submission } = await renderRefusedSubmission('too-many-pending-submissions');
  context.fakeApi.setRoutes({ 'POST /products': () => submission });

  await pressButton('Try again');

  expect(await screen.findByText('Awaiting review')).toBeOnTheScreen();
});

test('discards a refused submission without a request', async () => {
  const { context } = await renderRefusedSubmission('barcode-awaiting-review');

  await pressButton(/^Options for/);
  await pressButton('Discard');
  await screen.findByText('Discard what wasn’t sent?');
  await pressButton('Discard');

  expect(await screen.findByText(/Found one we’re/)).toBeOnTheScreen();
  expect(context.getStores().unsentChanges.state.getState().changes).toEqual([]);
});
