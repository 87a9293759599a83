import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { getRecommendations } from './support/products';

test('Home keeps its recommendations through an offline restart', async ({
  app,
  page,
  network,
}) => {
  await app.openAsMember();
  await expect(getRecommendations(page)).toHaveCount(3);
  const onlineTexts = await getRecommendations(page).allTextContents();

  await network.goOffline();
  await app.restart();

  await expect(getRecommendations(page)).toHaveText(onlineTexts);
});

test('a recommendation that is saved on its page leaves Home', async ({ app, page }) => {
  await app.openAsMember();
  await expect(getRecommendations(page)).toHaveCount(3);
  const [savedText = ''] = await getRecommendations(page).allTextContents();

  await getRecommendations(page).first().tap();
  await expect(getButton(page, 'Add to Compare')).toBeVisible();
  await getButton(page, /to favorites$/)
    .first()
    .tap();
  await getButton(page, 'Back').tap();

  await expect(getRecommendations(page).filter({ hasNotText: savedText })).toHaveCount(3);
});
