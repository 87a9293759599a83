import { createTestContext } from '@test/createTestContext';
import {
  addPhotoScan,
  ANALYSIS_ROUTE,
  createLabelDraft,
  createLabelRoutes,
  LABEL_TEXT,
  PHOTO_ROUTE,
} from '@test/factories/labelScans';
import { createBarcode } from '@test/factories/products';
import { createProfile } from '@test/factories/users';
import { createErrorResponse } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { LabelDraft } from '@/api/schema';
import type { ScanTarget } from '@/domain/scanTarget';

import { LabelScanScreen } from './LabelScanScreen';

async function renderPhotoScan(response: LabelDraft | Response, target?: ScanTarget) {
  const context = await createTestContext({
    profile: createProfile({ avoid: ['sulfates'] }),
    routes: createLabelRoutes({ [PHOTO_ROUTE]: () => response }),
  });
  const { scanId } = await addPhotoScan(context, target);
  return { ...context, scanId, ...(await renderScreen(LabelScanScreen, context, { scanId })) };
}

test('shows "Nothing you avoid" for a completely read photo', async () => {
  await renderPhotoScan(createLabelDraft());

  await pressButton('See my score');

  expect(await screen.findByText('Nothing you avoid')).toBeOnTheScreen();
});

test('withholds "Nothing you avoid" for a partly read photo', async () => {
  await renderPhotoScan(createLabelDraft({ outcome: 'partial' }));

  await pressButton('See my score');

  expect(await screen.findByRole('img', { name: /^Score 60/ })).toBeOnTheScreen();
  expect(screen.getByText('We may have missed something')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing you avoid')).not.toBeOnTheScreen();
});

test('treats a partial list as complete once the member confirms it', async () => {
  await renderPhotoScan(createLabelDraft({ outcome: 'partial' }));

  await userEvent.press(await screen.findByRole('switch', { name: /^The list is complete/ }));
  await pressButton('See my score');

  expect(await screen.findByText('Nothing you avoid')).toBeOnTheScreen();
});

test('analyzes the corrected text with the product name', async () => {
  const { fakeApi } = await renderPhotoScan(createLabelDraft());

  await fireEvent.changeText(await screen.findByLabelText('Ingredient list'), 'Water, Honey ');
  await fireEvent.changeText(screen.getByLabelText('Product name (optional)'), 'Mild Relaxer');
  await pressButton('See my score');

  await screen.findByRole('button', { name: 'Edit list' });
  const expectedBody = { text: 'Water, Honey', productName: 'Mild Relaxer' };
  expect(fakeApi.getRequests(ANALYSIS_ROUTE).at(-1)?.body).toEqual(expectedBody);
});

test('keeps the form when the list cannot be stored', async () => {
  const { services } = await renderPhotoScan(createLabelDraft());
  await screen.findByText('How we read it');
  services.keyValueStorage.capacity = 0;

  await pressButton('See my score');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ingredient list')).toHaveDisplayValue(LABEL_TEXT);
});

test.each([
  ['blurred', 'That photo is too blurry'],
  ['no-list', 'No list in that photo'],
] as const)('gives advice and no score for the outcome %s', async (outcome, expectedTitle) => {
  await renderPhotoScan(createLabelDraft({ outcome, text: '' }));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'See my score' })).not.toBeOnTheScreen();
});

test('keeps the barcode for a retake', async () => {
  const barcode = createBarcode();
  const response = createErrorResponse(503, 'ocr-timeout');
  const { onNavigate, scanId } = await renderPhotoScan(response, { barcode });

  await pressButton('Retake photo');

  expect(onNavigate).toHaveBeenCalledWith('Scan', { mode: 'ingredients', barcode, scanId });
});

test.each([
  ['ocr-unavailable', /can’t read photos right now/],
  ['ocr-busy', /reading a lot of photos/],
] as const)('offers pasting after %s', async (code, expectedText) => {
  const { onNavigate, scanId } = await renderPhotoScan(createErrorResponse(503, code));
  await screen.findByText(expectedText);

  await pressButton('Paste or type instead');

  expect(onNavigate).toHaveBeenCalledWith('LabelEntry', { scanId });
});

test('reads the same photo again once the engine is available', async () => {
  const { fakeApi } = await renderPhotoScan(createErrorResponse(503, 'ocr-unavailable'));
  await screen.findByText('Your photo wasn’t read');
  fakeApi.setRoutes(createLabelRoutes());

  await pressButton('Try again');

  expect(await screen.findByDisplayValue(LABEL_TEXT)).toBeOnTheScreen();
});

test.each([
  { button: 'Submit this product', route: 'SubmitProduct', target: { barcode: createBarcode() } },
  { button: 'Submit this list', route: 'LabelCorrection', target: { productId: 'product-1' } },
])('carries the text and photo to $route', async ({ button, route, target }) => {
  const { onNavigate } = await renderPhotoScan(createLabelDraft(), target);
  await pressButton('See my score');

  await pressButton(button);

  const expectedParams = { ...target, labelText: LABEL_TEXT, panelPhotoId: expect.any(String) };
  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(route, expect.objectContaining(expectedParams)),
  );
});

test('deletes the scan after a confirmation', async () => {
  const { getStores } = await renderPhotoScan(createLabelDraft());
  await pressButton('See my score');
  await screen.findByRole('button', { name: 'Edit list' });

  await pressButton('Delete scan');
  await pressButton('Delete');

  await waitFor(() => expect(getStores().labelScans.state.getState()).toEqual([]));
});
