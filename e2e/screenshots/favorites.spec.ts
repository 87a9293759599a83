import { createMember, readData } from '../support/accounts';
import {
  getFavoriteCard,
  openFavorites,
  saveFavorite,
  saveSampleFavorite,
  selectForCompare,
} from '../support/favorites';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getSheetButton } from '../support/locators';
import { createErrorResponse } from '../support/network';
import { saveScreenshot } from '../support/screenshots';

async function createMemberWithFavorites() {
  const member = await createMember({ profile: { avoid: ['sulfates'] } });
  for (const category of ['mask', 'oil', 'gel'] as const) {
    const query = { q: 'a', category, limit: 2, offset: 10 };
    const { items } = await readData(member.api.GET('/products', { params: { query } }));
    for (const product of items) await saveFavorite(member, product);
  }
  for (const key of ['sulfateShampoo', 'ingredientsUnknown', 'longName']) {
    await saveSampleFavorite(member, key);
  }
  const note = 'Best on damp hair. My twist-out lasts four days.';
  return { member, cream: await saveSampleFavorite(member, 'greatMatchCream', note) };
}

test('the list, its filters and its sheets', async ({ app, page }) => {
  const { member, cream } = await createMemberWithFavorites();
  await app.openAs(member);
  await openFavorites(page);
  await expect(page.getByText(/great match for you/)).toBeVisible();
  await saveScreenshot(page, 'favorites');

  await getButton(page, /something you avoid/).tap();
  await saveScreenshot(page, 'favorites-avoided');
  await page.getByRole('radio', { name: /^All/ }).tap();
  await getButton(page, /^Sort by/).tap();
  await saveScreenshot(page, 'favorites-sort');
  await page.getByRole('radio', { name: /^Date saved/ }).tap();

  await getButton(page, `Edit note for ${cream.name}`).tap();
  await saveScreenshot(page, 'favorites-note');
  await getSheetButton(page, 'Close').tap();

  await getButton(page, 'Search favorites').tap();
  await page.getByRole('searchbox').fill('cream');
  await saveScreenshot(page, 'favorites-search');
  await page.getByRole('searchbox').fill('pomade');
  await saveScreenshot(page, 'favorites-search-empty');
  await getButton(page, 'Cancel').tap();

  await selectForCompare(page, [cream]);
  await page.getByRole('checkbox', { checked: false }).first().tap();
  await saveScreenshot(page, 'favorites-selection');
});

test('offline, pending and failed changes', async ({ app, page, network }) => {
  const member = await createMember();
  const cream = await saveSampleFavorite(member, 'greatMatchCream');
  const shampoo = await saveSampleFavorite(member, 'sulfateShampoo');
  await app.openAs(member);
  await openFavorites(page);
  await expect(page.getByText(/great match for you/)).toBeVisible();

  await network.goOffline();
  await getButton(page, `Add a note for ${cream.name}`).tap();
  await getField(page, 'Your note').fill('A little goes a long way.');
  await getSheetButton(page, 'Save note').tap();
  await expect(page.getByText('Waiting to sync', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'favorites-offline-pending');
  await getFavoriteCard(page, cream).tap();
  await expect(page.getByRole('heading', { name: cream.name })).toBeVisible();
  await saveScreenshot(page, 'favorites-offline-product');
  await getButton(page, 'Back').tap();

  await network.failRoute('PUT /favorites/*', createErrorResponse(404, 'not-found'));
  await network.goOnline();
  await expect(page.getByText('Couldn’t sync', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'favorites-failed');
  await getButton(page, `Remove ${shampoo.name} from favorites`).tap();
  await saveScreenshot(page, 'favorites-undo');

  await getFavoriteCard(page, cream).hover({ position: { x: 200, y: 20 } });
  const cardBounds = await getFavoriteCard(page, cream).boundingBox();
  await page.mouse.down();
  await page.mouse.move(90, (cardBounds?.y ?? 0) + 20, { steps: 10 });
  await saveScreenshot(page, 'favorites-swipe');
});

test('loading, error and empty', async ({ app, page, network }) => {
  const stopFailing = await network.failRoute('GET /favorites');
  const releaseRequests = await network.delayRoute('GET /favorites');
  await app.openAsMember();
  await openFavorites(page);
  await saveScreenshot(page, 'favorites-loading');

  releaseRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshot(page, 'favorites-error');

  stopFailing();
  await app.restart();
  await openFavorites(page);
  await expect(getButton(page, 'Find products')).toBeVisible();
  await saveScreenshot(page, 'favorites-empty');
});

test('guest', async ({ app, page }) => {
  await app.openAsGuest();
  await openFavorites(page);
  await saveScreenshot(page, 'favorites-guest');
});
