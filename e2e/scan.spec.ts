import { writeFile } from 'node:fs/promises';

import { runServerCommand } from './support/apiServer';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { getRecommendations } from './support/products';
import { getSampleProduct } from './support/sampleData';
import { enterBarcode, openScanner } from './support/scanning';

const CREAM = getSampleProduct('greatMatchCream');
const SHAMPOO = getSampleProduct('sulfateShampoo');

test('acceptance 3: a scanned sulfate shampoo is marked to avoid', async ({
  app,
  page,
  camera,
}) => {
  await app.openAsMember({ profile: { avoid: ['sulfates'] } });
  await openScanner(page);

  await camera.showBarcode(SHAMPOO.barcode);

  await expect(page.getByRole('heading', { name: SHAMPOO.name })).toBeVisible();
  // 60, +2 for glycerin, -3 for dimethicone and -25 for the avoid-list.
  await expect(page.getByRole('img', { name: 'Score 34, Avoid' })).toBeVisible();
  await expect(page.getByText('Contains sulfates, which you avoid')).toBeVisible();
  await expect(getButton(page, /^Sodium Laureth Sulfate, Red flag/)).toBeVisible();
});

test('acceptance 10: manual entry works when the camera is denied', async ({ app, page }) => {
  await app.denyPermissions();
  await app.openAsMember();
  await openScanner(page);
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();

  await enterBarcode(page, CREAM.barcode);

  await expect(page.getByRole('heading', { name: CREAM.name })).toBeVisible();
});

test('renders the score of a scanned product after one request', async ({
  app,
  page,
  camera,
  network,
}) => {
  await app.openAsMember();
  // A first score shows that the launch has loaded the profile and the rule table.
  await expect(getRecommendations(page)).toHaveCount(3);
  await openScanner(page);
  const requests = network.recordRequests();
  // Every other GET is held, so the score cannot depend on one.
  await network.delayRoute('GET /(?!products/barcode/).+');

  await camera.showBarcode(CREAM.barcode);

  await expect(page.getByRole('heading', { name: CREAM.name })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Score \d+, Great match/ })).toBeVisible();
  expect(requests.filter((request) => request.includes('/barcode/'))).toHaveLength(1);
});

test('opens an imported UPC-A product from the camera', async ({ app, page, camera }, testInfo) => {
  const upcA = '412345678903';
  const csvPath = testInfo.outputPath('catalog.csv');
  const rows = [
    'upc,name,brand,category,ingredients',
    `${upcA},Tidewater Rinse,Quayside,other,"Water, Citric Acid, Phenoxyethanol"`,
  ];
  await writeFile(csvPath, rows.join('\n'));
  await runServerCommand('curlprint', 'catalog', 'import', csvPath);
  await app.openAsMember();
  await openScanner(page);

  await camera.showBarcode(upcA);

  await expect(page.getByRole('heading', { name: 'Tidewater Rinse' })).toBeVisible();
});

test('releases the camera while a product is open', async ({ app, page }) => {
  await app.openAsMember();
  await openScanner(page);
  await expect(page.locator('video')).toBeAttached();

  await enterBarcode(page, CREAM.barcode);

  await expect(page.locator('video')).not.toBeAttached();
});

test('skips the code that is still in view after going back', async ({ app, page, camera }) => {
  await app.openAsMember();
  await openScanner(page);
  await camera.showBarcode(CREAM.barcode);

  await getButton(page, 'Back').tap();

  await expect(page.getByText('Just scanned. Point at another barcode')).toBeVisible();
  await camera.showBarcode(SHAMPOO.barcode);
  await expect(page.getByRole('heading', { name: SHAMPOO.name })).toBeVisible();
});

test('offline scan: opens a cached product with no lookup', async ({
  app,
  page,
  camera,
  network,
}) => {
  await app.openAsMember();
  await openScanner(page);
  await enterBarcode(page, CREAM.barcode);
  const dial = page.getByTestId('product-detail').getByRole('img', { name: /^Score \d+/ });
  await expect(dial.first()).toBeVisible();
  await network.goOffline();
  await app.restart();
  await openScanner(page);
  const requests = network.recordRequests();

  await camera.showBarcode(CREAM.barcode);

  await expect(dial).toBeVisible();
  const productRequestPattern = /^GET \/products\/(barcode\/\d+|[\da-f-]{36})$/;
  expect(requests.filter((request) => productRequestPattern.test(request))).toEqual([]);
});

test('offline scan: resolves a queued barcode after a restart and a reconnect', async ({
  app,
  page,
  camera,
  network,
}) => {
  await app.openAsMember();
  await openScanner(page);
  await network.goOffline();
  await camera.showBarcode(CREAM.barcode);
  await expect(page.getByText('Offline, will look up when connected')).toBeVisible();
  camera.hideBarcode();
  await app.restart();
  await openScanner(page);
  await expect(getButton(page, /Waiting to be looked up/)).toBeVisible();

  await network.goOnline();

  await expect(page.getByRole('button', { name: CREAM.name })).toBeVisible();
});
