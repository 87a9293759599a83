import { act, screen, waitFor } from '@testing-library/react-native';

import type { EditorSubmission } from '@/api/schema';
import { createTestContext } from '@test/createTestContext';
import { createProduct } from '@test/factories/products';
import { createEditorSubmission } from '@test/factories/submissions';
import { emitLiveEvent } from '@test/liveEvents';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton } from '@test/userActions';

import { EditorSubmissionEditScreen } from './EditorSubmissionEditScreen';

const EDIT_ROUTE = 'POST /editor/submissions/{submissionId}/edit';

async function renderForm(detail: EditorSubmission) {
  const context = await createTestContext({
    routes: { 'GET /editor/submissions/{submissionId}': () => detail, [EDIT_ROUTE]: () => detail },
  });
  await renderScreen(EditorSubmissionEditScreen, context, { submissionId: detail.submission.id });
  await screen.findByLabelText('Ingredient list');
  return { context, getSentBody: () => context.fakeApi.getRequests(EDIT_ROUTE)[0]?.body };
}

test('saves added claims and one that was only typed', async () => {
  const { getSentBody } = await renderForm(createEditorSubmission());

  await fillFields({ Claims: 'Moisturizing' });
  await pressButton('Add to Claims');
  await fillFields({ Claims: ' Sulfate-free ' });
  await pressButton('Save changes');

  const expectedClaims = ['Moisturizing', 'Sulfate-free'];
  await waitFor(() => expect(getSentBody()).toHaveProperty('details.claims', expectedClaims));
});

test('saves only the text of a correction, even for a product without a barcode', async () => {
  const detail = createEditorSubmission({ kind: 'correction' }, createProduct({ barcode: null }));
  const { getSentBody } = await renderForm(detail);

  await fillFields({ 'Ingredient list': 'Honey' });
  await pressButton('Save changes');

  await waitFor(() => expect(getSentBody()).toMatchObject({ labelText: 'Honey', details: null }));
});

test('warns that saving replaces a concurrent revision', async () => {
  const detail = createEditorSubmission();
  const { context } = await renderForm(detail);
  detail.submission.revisionId = 'concurrent';

  await act(() => emitLiveEvent(context, 'editor-queue-changed'));

  expect(await screen.findByText(/Saving replaces their changes/)).toBeOnTheScreen();
});
