import type { Page } from '@playwright/test';

import { readData, type Account } from './support/accounts';
import { expect, test as baseTest } from './support/fixtures';
import { getButton } from './support/locators';
import { createHairPhoto } from './support/photos';
import { addPhotos, getEntryCards, openProgress, selectRatings } from './support/progress';

const test = baseTest.extend<{ offlineMember: Account }>({
  /** Has added an entry with a photo, and is still offline. */
  async offlineMember({ app, page, network }, use) {
    const member = await app.openAsMember();
    await openProgress(page);
    await getButton(page, 'Add your first entry').tap();
    await network.goOffline();
    await addPhotos(page, [await createHairPhoto(page)]);
    await selectRatings(page);
    await getButton(page, 'Save entry').tap();
    await expectPendingEntry(page);
    await use(member);
  },
});

async function expectPendingEntry(page: Page) {
  await expect(getEntryCards(page)).toHaveAccessibleName(
    /1 photo, Waiting to sync, Photo pending$/,
  );
}

async function expectSyncedEntry(page: Page, { api }: Account) {
  await expect(getEntryCards(page)).toHaveAccessibleName(/1 photo$/, { timeout: 30_000 });

  const entries = await readData(api.GET('/progress'));
  expect(entries).toMatchObject([{ moisture: 4, photoIds: [expect.any(String)] }]);
  for (const mediaId of entries.flatMap(({ photoIds }) => photoIds)) {
    const { url } = await readData(api.GET('/media/{mediaId}', { params: { path: { mediaId } } }));
    expect((await fetch(url)).headers.get('Content-Type')).toBe('image/jpeg');
  }
}

test('acceptance 9: an entry with a photo that is added offline syncs on reconnection', async ({
  offlineMember,
  page,
  network,
}) => {
  await network.goOnline();

  await expectSyncedEntry(page, offlineMember);
});

test('acceptance 9: the entry and its photo survive a restart while offline', async ({
  offlineMember,
  app,
  page,
  network,
}) => {
  await app.restart();
  await openProgress(page);
  await expectPendingEntry(page);
  await expect(getEntryCards(page).locator('img')).toHaveJSProperty('naturalWidth', 900);
  await network.goOnline();

  await expectSyncedEntry(page, offlineMember);
});

test('acceptance 9: lost responses leave one entry with one photo', async ({
  offlineMember,
  page,
  network,
}) => {
  const entryResponse = await network.dropNextResponse('POST /progress');
  const photoResponse = await network.dropNextResponse('POST /media');
  await network.goOnline();

  await expectSyncedEntry(page, offlineMember);
  expect([entryResponse.isDropped(), photoResponse.isDropped()]).toEqual([true, true]);
});
