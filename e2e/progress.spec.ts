import { getPastDate } from '@test/factories/dates';

import { createMember, readData } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getButton, getField, getSheetButton } from './support/locators';
import { createHairPhoto } from './support/photos';
import { getEntryCards, openProgress, seedEntry, selectRatings } from './support/progress';
import { getSampleProduct, TEST_LOGINS } from './support/sampleData';
import { swipeElement } from './support/touch';

test('a member adds, edits and deletes an entry', async ({ app, page }) => {
  const { api } = await app.openAsMember();
  const listEntries = () => readData(api.GET('/progress'));
  const { name } = getSampleProduct('greatMatchCream');
  await openProgress(page);

  await getButton(page, 'Add your first entry').tap();
  await selectRatings(page);
  await getField(page, 'Length, stretched').fill('21,5');
  await getButton(page, /^Add a product/).tap();
  await page.getByRole('searchbox', { name: 'Search products' }).fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).first().tap();
  await getButton(page, 'Save entry').tap();
  await expect.poll(listEntries).toMatchObject([{ lengthCm: 21.5, products: [{ name }] }]);

  await getEntryCards(page).tap();
  await getButton(page, 'Edit entry').tap();
  await getField(page, 'Note').fill('Held for four days.');
  await getButton(page, 'Save entry').tap();
  await expect.poll(listEntries).toMatchObject([{ note: 'Held for four days.' }]);

  await getButton(page, 'Delete entry').tap();
  await getSheetButton(page, 'Delete').tap();
  await expect(getButton(page, 'Add your first entry')).toBeVisible();
  await expect.poll(listEntries).toEqual([]);
});

test('closing a changed form asks first, and can keep the input', async ({ app, page }) => {
  await app.openAsMember();
  await openProgress(page);
  await getButton(page, 'Add your first entry').tap();
  await getField(page, 'Note').fill('Soft ends');

  await getButton(page, 'Close').tap();
  await getSheetButton(page, 'Keep editing').tap();

  await expect(getField(page, 'Note')).toHaveValue('Soft ends');
});

test('a horizontal drag reads the chart and a vertical one scrolls', async ({ app, page }) => {
  await app.openAs(TEST_LOGINS.member);
  await openProgress(page);
  const chart = page.getByRole('slider', { name: 'Ratings chart' });

  await swipeElement(chart, { y: -120 });
  await expect(page.getByTestId('timeline')).not.toHaveJSProperty('scrollTop', 0);
  await expect(chart).toHaveAttribute('aria-valuetext', /entries$/);

  await swipeElement(chart, { x: 150 });
  await expect(chart).toHaveAttribute('aria-valuetext', /Moisture 5, Definition 4, Frizz 1$/);
});

test('the slider compares any two photos and follows a drag', async ({ app, page }) => {
  const member = await createMember();
  const photo = await createHairPhoto(page);
  for (const daysAgo of [25, 15, 5])
    await seedEntry(member, { date: getPastDate(daysAgo) }, [photo]);
  await app.openAs(member);
  await openProgress(page);

  await getButton(page, 'Choose photos').tap();
  await expect(page.getByRole('heading', { name: '20 days apart' })).toBeVisible();
  await page.getByRole('radio', { name: 'photo 1' }).nth(1).tap();
  await expect(page.getByRole('heading', { name: '10 days apart' })).toBeVisible();

  const slider = page.getByRole('slider', { name: 'Before and after' });
  await swipeElement(slider, { x: 105 });
  await expect(slider).toHaveAttribute('aria-valuetext', '80% before, 20% after');
});
