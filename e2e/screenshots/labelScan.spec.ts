import type { ErrorCode } from '@/api/schema';

import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { createErrorResponse } from '../support/network';
import { getSampleProduct } from '../support/sampleData';
import {
  chooseLabelPhoto,
  enterBarcode,
  enterLabelText,
  OCR_TIMEOUT_MS,
  openScanner,
  renderLabelPanel,
  UNKNOWN_BARCODE,
} from '../support/scanning';
import { saveScreenshot } from '../support/screenshots';

const LABEL_TEXT = getSampleProduct('siliconeConditioner').labelText;
const MISSPELLED_TEXT =
  'Water, Shea Butter, Glycerin, Cetearyl Alcohol, Coilsoft Complex, Panthen, Phenoxyethanl';

test.slow();

test('label: from a photo to a score', async ({ app, page, network }) => {
  const panel = await renderLabelPanel(LABEL_TEXT, '--curvature', '30');
  await app.openAsMember({ profile: { avoid: ['sulfates'] } });
  await openScanner(page);
  await enterBarcode(page, UNKNOWN_BARCODE);
  await getButton(page, 'Score its ingredients').tap();
  await saveScreenshot(page, 'label-viewfinder');

  const releasePhoto = await network.delayRoute('POST /labels/photo');
  await chooseLabelPhoto(page, panel);
  await expect(page.getByRole('heading', { name: 'Reading your photo' })).toBeVisible();
  await saveScreenshot(page, 'label-reading');
  releasePhoto();
  await expect(page.getByText('How we read it')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
  await saveScreenshot(page, 'label-review');

  await getButton(page, 'See my score').tap();
  await expect(page.getByRole('img', { name: /^Score/ })).toBeVisible();
  await saveScreenshot(page, 'label-result');
  await getButton(page, 'Delete scan').tap();
  await saveScreenshot(page, 'label-result-delete');
});

test('label: blurred, without a list and partly read', async ({ app, page }) => {
  const [blurredPanel, panelWithoutList, croppedPanel] = await Promise.all([
    renderLabelPanel(LABEL_TEXT, '--blur', '8'),
    renderLabelPanel(''),
    renderLabelPanel(LABEL_TEXT, '--offset-x', '300'),
  ]);
  const retakeButton = getButton(page, 'Retake photo');
  await app.openAsMember({ profile: { avoid: ['sulfates'] } });
  await openScanner(page, 'Ingredients');

  await chooseLabelPhoto(page, blurredPanel);
  await expect(page.getByText('too blurry')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
  await saveScreenshot(page, 'label-blurred');
  await retakeButton.tap();

  await chooseLabelPhoto(page, panelWithoutList);
  await expect(page.getByText('No list in that photo')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
  await saveScreenshot(page, 'label-no-list');
  await retakeButton.tap();

  await chooseLabelPhoto(page, croppedPanel);
  await expect(page.getByText('How we read it')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
  await saveScreenshot(page, 'label-partial-review');
  await getButton(page, 'See my score').tap();
  await expect(getButton(page, 'Submit this product')).toBeVisible();
  await saveScreenshot(page, 'label-partial-result');
});

test('label: typed, with suggestions, offline and unscored', async ({ app, page, network }) => {
  const textbox = getField(page, 'Ingredient list');
  await app.openAsMember();
  await openScanner(page, 'Ingredients');
  await enterLabelText(page, '');
  await saveScreenshot(page, 'label-entry');

  await textbox.fill(MISSPELLED_TEXT);
  await expect(page.getByText('How we read it')).toBeVisible();
  await page.getByText('So you can find it again').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'label-entry-suggestions');

  await network.goOffline();
  await textbox.fill('Water, Rootwake Complex, Verdalux');
  await expect(page.getByText('can’t check the names yet')).toBeVisible();
  await saveScreenshot(page, 'label-entry-offline');
  await getButton(page, 'See my score').tap();
  await expect(page.getByText('Offline, will read when connected')).toBeVisible();
  await saveScreenshot(page, 'label-offline');

  await network.goOnline();
  await expect(page.getByRole('heading', { name: 'Incomplete label' })).toBeVisible();
  await saveScreenshot(page, 'label-result-unscored');
});

test('label: engine unavailable and busy', async ({ app, page, network }) => {
  const failWithCode = (code: ErrorCode) =>
    network.failRoute('POST /labels/photo', createErrorResponse(503, code));
  await app.openAsMember();
  await openScanner(page, 'Ingredients');

  await failWithCode('ocr-unavailable');
  await getButton(page, 'Take photo').tap();
  await expect(page.getByText('We can’t read photos right now')).toBeVisible();
  await saveScreenshot(page, 'label-engine-unavailable');

  await failWithCode('ocr-busy');
  await getButton(page, 'Try again').tap();
  await expect(page.getByText('We’re reading a lot of photos')).toBeVisible();
  await saveScreenshot(page, 'label-engine-busy');
});
