import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getPastDate } from '@test/factories/dates';

import { createMember, readData } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getButton, getField, getSheetButton } from './support/locators';
import { openProduct } from './support/products';
import { createRoutine, fetchRoutines, getRoutineTab, saveWashSchedule } from './support/routines';
import { getSampleProduct } from './support/sampleData';
import { dragElement } from './support/touch';

/** The list positions its rows with transforms, so document order is not display order. */
async function listDisplayedActions(page: Page) {
  return page
    .getByTestId('routine-step')
    .evaluateAll((rows: HTMLElement[]) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.innerText.split('\n')[0]),
    );
}

test('acceptance 8: a step dragged to the top stays there after a restart', async ({
  app,
  page,
}) => {
  const member = await createMember();
  const actions = ['cleanse', 'condition', 'style'] as const;
  await createRoutine(member, {
    steps: actions.map((action) => ({ action, frequency: 'wash-day' })),
  });
  await saveWashSchedule(member);
  await app.openAs(member);
  await getRoutineTab(page).tap();
  const handles = page.getByTestId('drag-handle');

  await dragElement(handles.nth(2), handles.nth(0));
  await expect.poll(async () => (await fetchRoutines(member))[0]?.steps[0]?.action).toBe('style');
  await app.restart();
  await getRoutineTab(page).tap();

  await expect.poll(() => listDisplayedActions(page)).toEqual(['Style', 'Cleanse', 'Condition']);
});

test('dragging a step to the tab bar scrolls a long routine', async ({ app, page }) => {
  const member = await createMember();
  await createRoutine(member, { steps: Array.from({ length: 15 }, () => ({})) });
  await app.openAs(member);
  await getRoutineTab(page).tap();

  await dragElement(page.getByTestId('drag-handle').first(), page.getByRole('tab').first());

  await expect(getButton(page, 'New routine')).not.toBeInViewport();
});

test('a routine built and completed offline survives a restart, then syncs', async ({
  app,
  page,
  network,
}) => {
  const member = await app.openAsMember();
  await getRoutineTab(page).tap();
  await getButton(page, /^From scratch/).tap();
  await network.goOffline();

  await getField(page, 'Name').fill('Gym day');
  await getButton(page, 'Create routine').tap();
  await getButton(page, 'Add a step').tap();
  await getField(page, 'In your own words').fill('Rinse');
  await getButton(page, 'Save step').tap();
  await page.getByRole('checkbox', { name: 'Cleanse, Rinse' }).tap();
  await expect(page.getByText('1-day streak · Best 1')).toBeVisible();
  await app.restart();
  await expect(page.getByRole('checkbox', { name: 'Cleanse, Rinse' })).toBeChecked();
  await network.goOnline();

  await expect.poll(() => readData(member.api.GET('/completions'))).toHaveLength(1);
  expect(await fetchRoutines(member)).toMatchObject([
    { name: 'Gym day', steps: [{ text: 'Rinse' }] },
  ]);
});

test('saving an outdated routine keeps the past days of a step from another device', async ({
  app,
  page,
  network,
}) => {
  const member = await createMember();
  const routineId = randomUUID();
  await createRoutine(member, { routineId, steps: [] });
  await app.openAs(member);
  await getRoutineTab(page).tap();
  await getButton(page, 'Edit Wash day').tap();
  await network.goOffline();
  await createRoutine(member, { routineId, steps: [{ validFrom: getPastDate(3) }] });

  await getSheetButton(page, 'Rename routine').tap();
  await getField(page, 'Name').fill('Night');
  await getSheetButton(page, 'Save name').tap();
  await expect(page.getByText('Waiting to sync', { exact: true })).toBeVisible();
  await network.goOnline();

  await expect.poll(() => fetchRoutines(member)).toMatchObject([{ name: 'Night', steps: [] }]);
  await expect(page.getByRole('radio', { name: /Missed$/ })).toHaveCount(3);
});

test('a product added to a wash routine is in the progress entry that Home offers', async ({
  app,
  page,
}) => {
  const product = getSampleProduct('greatMatchCream');
  const member = await createMember();
  await createRoutine(member, { steps: [{ action: 'style', frequency: 'wash-day' }] });
  await saveWashSchedule(member);
  await app.openAs(member);

  await openProduct(page, product);
  await getButton(page, 'Add to routine').tap();
  await getSheetButton(page, 'Wash day, Fills its styling step').tap();
  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Home' }).tap();
  await page.getByRole('checkbox', { name: `Style, ${product.name}` }).tap();
  await getButton(page, 'Add a progress entry for today').tap();

  await expect(getButton(page, `Remove ${product.name}`)).toBeVisible();
});
