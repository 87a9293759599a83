import { readData } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import {
  chooseLabelPhoto,
  enterLabelText,
  OCR_TIMEOUT_MS,
  openScanner,
  renderLabelPanel,
} from './support/scanning';

/** Scores 82 for the default profile: 60, +6 for the butter, and +4 for each of 4 moisturizers. */
const LABEL_TEXT = 'Water, Shea Butter, Glycerin, Honey, Panthenol, Citric Acid, Phenoxyethanol';
const SCORE_NAME = 'Score 82, Great match';

test('label photo: an unknown barcode ends in a score and a submission', async ({
  app,
  page,
  camera,
}) => {
  test.slow();
  const panel = await renderLabelPanel(LABEL_TEXT);
  const barcode = '2990000008008';
  const { api } = await app.openAsMember();
  await openScanner(page);
  await camera.showBarcode(barcode);
  await getButton(page, 'Score its ingredients').tap();

  await chooseLabelPhoto(page, panel);
  await getButton(page, 'See my score').tap({ timeout: OCR_TIMEOUT_MS });

  await expect(page.getByRole('img', { name: SCORE_NAME })).toBeVisible();

  await getButton(page, 'Submit this product').tap();
  await getField(page, 'Product name').fill('Lantern Honey Balm');
  await getField(page, 'Brand').fill('Quayside');
  await page.getByRole('radio', { name: 'Cream' }).tap();
  const uploadPromise = page.waitForResponse('**/media');
  await getButton(page, 'Submit for review').tap();

  await expect(page.getByText('Awaiting review', { exact: true }).last()).toBeVisible();
  const uploadedPhoto = await (await uploadPromise).json();
  expect(await readData(api.GET('/submissions'))).toMatchObject([
    { product: { barcode }, labelText: `${LABEL_TEXT}.`, panelPhotoId: uploadedPhoto.id },
  ]);
});

test('label photo: one chosen offline is read after a restart and a reconnect', async ({
  app,
  page,
  network,
}) => {
  test.slow();
  const panel = await renderLabelPanel(LABEL_TEXT);
  await app.openAsMember();
  await openScanner(page, 'Ingredients');
  await network.goOffline();
  await chooseLabelPhoto(page, panel);
  await expect(page.getByText('Offline, will read when connected')).toBeVisible();
  await app.restart();
  await openScanner(page);

  await network.goOnline();

  await getButton(page, /Ready for you to check/).tap({ timeout: OCR_TIMEOUT_MS });
  await expect(getField(page, 'Ingredient list')).toHaveValue(/Panthenol/);
});

test('label photo: a blurred one gets advice and leaves no recent scan', async ({ app, page }) => {
  test.slow();
  const panel = await renderLabelPanel(LABEL_TEXT, '--blur', '8');
  await app.openAsMember();
  await openScanner(page, 'Ingredients');

  await chooseLabelPhoto(page, panel);
  await expect(page.getByText('That photo is too blurry')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
  await getButton(page, 'Back').tap();
  await page.getByRole('radio', { name: 'Barcode' }).tap();

  await expect(page.getByRole('heading', { name: 'Scan your first bottle' })).toBeVisible();
});

test('scores a pasted list after a suggestion corrects it', async ({ app, page }) => {
  await app.openAsMember();
  await openScanner(page, 'Ingredients');
  await enterLabelText(page, LABEL_TEXT.replace('Panthenol', 'Panthen'));

  await getButton(page, 'Replace Panthen with Panthenol').tap();
  await expect(page.getByText('We recognize every name')).toBeVisible();
  await getButton(page, 'See my score').tap();

  await expect(page.getByRole('img', { name: SCORE_NAME })).toBeVisible();
});

test('shows the score of an edited list in recent scans', async ({ app, page }) => {
  await app.openAsMember();
  await openScanner(page, 'Ingredients');
  await enterLabelText(page, 'Water, Citric Acid');
  await getButton(page, 'See my score').tap();

  await getButton(page, 'Edit list').tap();
  await getField(page, 'Ingredient list').fill(LABEL_TEXT);
  await getButton(page, 'See my score').tap();
  await expect(page.getByRole('img', { name: SCORE_NAME })).toBeVisible();
  await getButton(page, 'Back').tap();
  await page.getByRole('radio', { name: 'Barcode' }).tap();

  await expect(getButton(page, /^Ingredient list/)).toHaveAccessibleName(
    `Ingredient list, 7 ingredients, ${SCORE_NAME}`,
  );
});
