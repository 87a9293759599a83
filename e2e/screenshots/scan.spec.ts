import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { createErrorResponse } from '../support/network';
import { getSampleProduct } from '../support/sampleData';
import { enterBarcode, openScanner, UNKNOWN_BARCODE } from '../support/scanning';
import { saveScreenshot } from '../support/screenshots';

test('scan: viewfinder, lookups and recent scans', async ({ app, page, camera, network }) => {
  test.slow();
  await app.openAsMember({ profile: { avoid: ['sulfates'] } });
  await openScanner(page);
  await expect(page.getByRole('switch', { name: 'Flashlight' })).toBeEnabled();
  await saveScreenshot(page, 'scan-first-use');

  const releaseLookup = await network.delayRoute('GET /products/barcode/*');
  await enterBarcode(page, UNKNOWN_BARCODE);
  await saveScreenshot(page, 'scan-looking-up');
  releaseLookup();
  await expect(page.getByText('This one is new to us')).toBeVisible();
  await saveScreenshot(page, 'scan-not-found');
  await getButton(page, 'Scan again').tap();

  for (const key of ['longName', 'ingredientsUnknown', 'sulfateShampoo', 'greatMatchCream']) {
    await camera.showBarcode(getSampleProduct(key).barcode);
    await getButton(page, 'Back').tap();
  }
  await expect(page.getByText('Just scanned')).toBeVisible();
  await page.getByRole('switch', { name: 'Flashlight' }).tap();
  await saveScreenshot(page, 'scan-repeat');
  camera.hideBarcode();

  await getButton(page, 'See all').tap();
  await saveScreenshot(page, 'scan-recent');
  await getButton(page, 'Clear recent scans').tap();
  await saveScreenshot(page, 'scan-recent-clear');
});

test('scan: offline, server failure and manual entry', async ({ app, page, network }) => {
  await app.openAsMember();
  await openScanner(page);
  const stopFailing = await network.failRoute(
    'GET /products/barcode/*',
    createErrorResponse(500, 'internal-error'),
  );
  await enterBarcode(page, UNKNOWN_BARCODE);
  await expect(page.getByText('We couldn’t look that up')).toBeVisible();
  await saveScreenshot(page, 'scan-server-failure');

  await network.goOffline();
  stopFailing();
  await getButton(page, 'Try again').tap();
  await expect(page.getByText('Offline, will look up when connected')).toBeVisible();
  await saveScreenshot(page, 'scan-offline');
  await getButton(page, 'Keep scanning').tap();

  await getButton(page, 'Enter barcode').tap();
  await saveScreenshot(page, 'scan-manual-entry');
  await getField(page, 'Barcode').fill('2 990000 000018');
  await page.keyboard.press('Enter');
  await expect(page.getByText('check digit')).toBeVisible();
  await saveScreenshot(page, 'scan-manual-entry-error');
});

test('scan: permission not yet asked', async ({ app, page }) => {
  await app.resetPermissions();
  await app.openAsMember();
  await openScanner(page);
  await expect(page.getByText('Scan with your camera')).toBeVisible();
  await saveScreenshot(page, 'scan-permission');
});

test('scan: permission denied', async ({ app, page }) => {
  await app.denyPermissions();
  await app.openAsMember();
  await openScanner(page);
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await saveScreenshot(page, 'scan-denied');
  await page.getByRole('radio', { name: 'Ingredients' }).tap();
  await saveScreenshot(page, 'scan-denied-ingredients');
});

test('scan: camera failure', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Device in use'));
  });
  await app.openAsMember();
  await openScanner(page);
  await expect(page.getByText('The camera didn’t start')).toBeVisible();
  await saveScreenshot(page, 'scan-camera-failure');
});
