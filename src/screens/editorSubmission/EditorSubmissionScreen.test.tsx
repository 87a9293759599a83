import { act, screen, waitFor } from '@testing-library/react-native';

import type { EditorSubmission } from '@/api/schema';
import { createTestContext, type TestContext } from '@test/createTestContext';
import { createIngredients, createLabel } from '@test/factories/labels';
import { createEditorSubmission } from '@test/factories/submissions';
import { createErrorResponse } from '@test/fakeApi';
import { emitLiveEvent } from '@test/liveEvents';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton } from '@test/userActions';

import { EditorSubmissionScreen } from './EditorSubmissionScreen';

const DETAIL_ROUTE = 'GET /editor/submissions/{submissionId}';
const APPROVE_ROUTE = 'POST /editor/submissions/{submissionId}/approve';
const UPLOADED_PHOTO_ID = 'uploaded-photo';

async function renderDetail(detail: EditorSubmission = createEditorSubmission()) {
  const context = await createTestContext({
    routes: { [DETAIL_ROUTE]: () => detail, [APPROVE_ROUTE]: () => detail },
  });
  context.fakeApi.mediaIds.add(UPLOADED_PHOTO_ID);
  const params = { submissionId: detail.submission.id };
  const navigation = await renderScreen(EditorSubmissionScreen, context, params);
  await screen.findByText('Check the list');
  await waitFor(() => expect(context.queryClient.isFetching()).toBe(0));
  return { context, ...navigation };
}

async function approveSubmission() {
  await pressButton('Approve');
  await pressButton('Approve and publish');
}

function getApproval({ fakeApi }: TestContext) {
  return fakeApi.getRequests(APPROVE_ROUTE)[0]?.body;
}

test('returns to the queue after an approval', async () => {
  const { onGoBack } = await renderDetail();

  await approveSubmission();

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
});

test.each([
  { frontPhotoId: UPLOADED_PHOTO_ID, isPublished: true },
  { frontPhotoId: 'pending-photo', isPublished: false },
])(
  'sets publishFrontPhoto to $isPublished for $frontPhotoId',
  async ({ frontPhotoId, isPublished }) => {
    const { context } = await renderDetail(createEditorSubmission({ frontPhotoId }));

    await approveSubmission();

    await waitFor(() => expect(getApproval(context)?.publishFrontPhoto).toBe(isPublished));
  },
);

test('approves the revision that was shown when the sheet opened', async () => {
  const detail = createEditorSubmission({ revisionId: 'reviewed' });
  const { context } = await renderDetail(detail);
  await pressButton('Approve');
  Object.assign(detail.submission, { revisionId: 'unreviewed', submitterName: 'Renamed' });
  await act(() => emitLiveEvent(context, 'editor-queue-changed'));
  await screen.findByText(/From Renamed/, { includeHiddenElements: true });

  await pressButton('Approve and publish');

  await waitFor(() => expect(getApproval(context)?.revisionId).toBe('reviewed'));
});

test('shows the decision of an editor who was first', async () => {
  const detail = createEditorSubmission();
  const { context } = await renderDetail(detail);
  Object.assign(detail.submission, { status: 'rejected', rejectReason: 'Not a hair product.' });
  context.fakeApi.setRoutes({ [APPROVE_ROUTE]: () => createErrorResponse(409, 'already-decided') });

  await approveSubmission();

  expect(await screen.findByText('Not a hair product.')).toBeOnTheScreen();
});

test('reports a decision made offline instead of queueing it', async () => {
  const { context } = await renderDetail();
  context.fakeApi.setOffline(true);

  await approveSubmission();

  expect(await screen.findByText(/Can’t reach Curlprint/)).toBeOnTheScreen();
  expect(context.getStores().unsentChanges.state.getState().changes).toEqual([]);
});

test('requires a reason to reject', async () => {
  await renderDetail();

  await pressButton('Reject');
  await pressButton('Reject and send note');

  expect(await screen.findByText(/Tell the member why/)).toBeOnTheScreen();
});

test('keeps the reason when its sheet is reopened', async () => {
  await renderDetail();
  await pressButton('Reject');
  await fillFields({ Reason: 'The third name differs.' });

  await pressButton('Close');
  await pressButton('Reject');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('The third name differs.');
});

test('shows what a correction adds and removes', async () => {
  const label = createLabel(createIngredients('Water', 'Honey'));

  await renderDetail({ ...createEditorSubmission({ kind: 'correction' }), label });

  expect(screen.getByText(/^Added as 2nd/)).toBeOnTheScreen();
  expect(screen.getByText(/^Removed from 2nd/)).toBeOnTheScreen();
});
