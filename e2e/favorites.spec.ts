import { createMember } from './support/accounts';
import { openFromMe, submitSignIn } from './support/accountSteps';
import {
  fetchFavorites,
  getFavoriteCard,
  openFavorites,
  saveSampleFavorite,
} from './support/favorites';
import { expect, test } from './support/fixtures';
import { getButton, getField, getSheetButton } from './support/locators';
import { findProductCard } from './support/products';
import { getSampleProduct } from './support/sampleData';
import { swipeElement } from './support/touch';

test('offline edits survive a restart and sync on reconnect', async ({ app, page, network }) => {
  const member = await createMember();
  const shampoo = await saveSampleFavorite(member, 'sulfateShampoo');
  const cream = getSampleProduct('greatMatchCream');
  await app.openAs(member);
  await findProductCard(page, cream);

  await network.goOffline();
  await getButton(page, `Save ${cream.name} to favorites`).tap();
  await openFromMe(page, /^Favorites,/);
  await getButton(page, `Add a note for ${cream.name}`).tap();
  await getField(page, 'Your note').fill('Best on damp hair');
  await getSheetButton(page, 'Save note').tap();
  await getButton(page, `Remove ${shampoo.name} from favorites`).tap();
  await expect(page.getByText('Removed from favorites')).toBeVisible();

  await app.restart();
  await openFavorites(page);
  await expect(page.getByRole('radio', { name: 'All 1' })).toBeVisible();
  await expect(getFavoriteCard(page, cream)).toHaveAccessibleName(/Waiting to sync.*damp hair/);

  await network.goOnline();
  await expect
    .poll(() => fetchFavorites(member))
    .toMatchObject([{ product: { name: cream.name }, note: 'Best on damp hair' }]);
});

test('a favorite that was never viewed opens offline', async ({ app, page, network }) => {
  const member = await createMember();
  const cream = await saveSampleFavorite(member, 'greatMatchCream');
  await app.openAs(member);
  await openFavorites(page);
  await expect(getFavoriteCard(page, cream)).toHaveAccessibleName(/Score 92/);

  await network.goOffline();
  await app.restart();
  await openFavorites(page);
  await getFavoriteCard(page, cream).tap();

  await expect(page.getByRole('heading', { name: cream.name })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Score 92, Great match' })).toBeVisible();
  await expect(page.getByText('Cetearyl Alcohol', { exact: true })).toBeVisible();
});

test('an offline profile edit rescores the favorites', async ({ app, page, network }) => {
  const member = await createMember({ profile: { curlPattern: '3A' } });
  const conditioner = await saveSampleFavorite(member, 'siliconeConditioner');
  await app.openAs(member);
  await openFavorites(page);
  await expect(getFavoriteCard(page, conditioner)).toHaveAccessibleName(/Score 82/);

  await network.goOffline();
  await openFromMe(page, /^Hair profile/);
  await getButton(page, /^Avoid-list/).tap();
  await page.getByRole('checkbox', { name: /^Silicones/ }).tap();
  await getButton(page, 'Save').tap();
  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Home' }).tap();

  await expect(getFavoriteCard(page, conditioner)).toHaveAccessibleName(/Score 57, Avoid/);
  await expect(getButton(page, '1 contains something you avoid')).toBeVisible();
});

test('undoing a swipe restores the note and the date', async ({ app, page }) => {
  const member = await createMember();
  const cream = await saveSampleFavorite(member, 'greatMatchCream', 'Best on damp hair');
  const shampoo = await saveSampleFavorite(member, 'sulfateShampoo');
  const originalFavorites = await fetchFavorites(member);
  await app.openAs(member);
  await openFavorites(page);
  await expect(getFavoriteCard(page, cream)).toHaveAccessibleName(/Score 92/);

  await swipeElement(getFavoriteCard(page, cream), { x: -160 });
  await expect.poll(() => fetchFavorites(member)).toMatchObject([{ product: { id: shampoo.id } }]);
  await getButton(page, 'Undo').tap();

  await expect.poll(() => fetchFavorites(member)).toEqual(originalFavorites);
  await expect(getFavoriteCard(page, cream)).toBeInViewport({ ratio: 1 });
  await expect(getFavoriteCard(page, shampoo)).toBeInViewport({ ratio: 1 });
});

test('a guest’s heart is saved after sign-in', async ({ app, page }) => {
  const member = await createMember();
  const cream = getSampleProduct('greatMatchCream');
  await app.openAsGuest();
  await findProductCard(page, cream);

  await getButton(page, `Save ${cream.name} to favorites`).tap();
  await getSheetButton(page, 'Sign in').tap();
  await submitSignIn(page, member);

  await expect(getButton(page, `Remove ${cream.name} from favorites`)).toBeVisible();
  await expect
    .poll(() => fetchFavorites(member))
    .toMatchObject([{ product: { name: cream.name } }]);
});
