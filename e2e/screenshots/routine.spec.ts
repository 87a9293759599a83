import type { Locator, Page } from '@playwright/test';

import { getPastDate } from '@test/factories/dates';

import { createMember } from '../support/accounts';
import { openFromMe } from '../support/accountSteps';
import { test } from '../support/fixtures';
import { getButton, getField, getSheetButton } from '../support/locators';
import { openProduct } from '../support/products';
import { createRoutine, getRoutineTab, saveWashSchedule } from '../support/routines';
import { getSampleProduct, TEST_LOGINS } from '../support/sampleData';
import { saveScreenshot } from '../support/screenshots';
import { tapInSheet } from '../support/sheets';

function getRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}

function scrollToCenter(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('routines with history', async ({ app, page }) => {
  await app.openAs(TEST_LOGINS.member);
  await page.getByRole('checkbox').first().waitFor();
  await saveScreenshot(page, 'routine-home-today');
  await getRoutineTab(page).tap();
  await getButton(page, /step yet/).waitFor();
  await saveScreenshot(page, 'routine-today');
  await scrollToCenter(page.getByRole('switch'));
  await saveScreenshot(page, 'routine-schedule');
  await getRadio(page, /Wash day, Done$/)
    .last()
    .tap();
  await saveScreenshot(page, 'routine-past-day');
  await getButton(page, 'Show month').tap();
  await getButton(page, 'Previous month').tap();
  await saveScreenshot(page, 'routine-month');
  await getButton(page, 'Previous month').tap();
  await getButton(page, 'Previous month').tap();
  await getRadio(page, /^Sunday/)
    .first()
    .tap();
  await saveScreenshot(page, 'routine-month-with-pause');
  await getButton(page, 'Back to today').tap();
  await getButton(page, /^Cleanse/).tap();
  await saveScreenshot(page, 'routine-step-edit');
});

test('first routine', async ({ app, page }) => {
  await app.openAsMember();
  await getButton(page, 'Build a routine').waitFor();
  await saveScreenshot(page, 'routine-home-first-day');
  await getRoutineTab(page).tap();
  await saveScreenshot(page, 'routine-empty');
  await getButton(page, /^Wash day/).tap();
  await saveScreenshot(page, 'routine-new');
  await getRadio(page, /^From scratch/).tap();
  await getButton(page, 'Create routine').tap();
  await saveScreenshot(page, 'routine-new-error');
  await getField(page, 'Name').fill('After the gym, on the days when I swim as well');
  await getButton(page, 'Create routine').tap();
  await getButton(page, 'Add a step').waitFor();
  await saveScreenshot(page, 'routine-no-steps');
  await getButton(page, 'Add a step').tap();
  await getRadio(page, 'Custom').tap();
  await getField(page, 'Repeat every').fill('0');
  await getButton(page, 'Save step').tap();
  await scrollToCenter(getField(page, 'Repeat every'));
  await saveScreenshot(page, 'routine-step-errors');
});

test('wash days, pause, rename and delete', async ({ app, page }) => {
  const member = await createMember();
  await createRoutine(member, {
    steps: [
      { action: 'cleanse', text: 'Co-wash in sections', frequency: 'wash-day' },
      { action: 'treat', frequency: 'custom', everyNDays: 14, startDate: getPastDate(-3) },
    ],
  });
  await app.openAs(member);
  await getButton(page, 'Choose wash days').waitFor();
  await saveScreenshot(page, 'routine-home-rest-day');
  await getButton(page, 'Choose wash days').tap();
  await page.getByRole('checkbox', { name: 'Wednesday' }).tap();
  await page.getByRole('checkbox', { name: 'Sunday' }).tap();
  await saveScreenshot(page, 'routine-wash-weekdays');
  await getRadio(page, 'Every few days').tap();
  await saveScreenshot(page, 'routine-wash-interval');
  await getButton(page, 'Save wash days').tap();
  await getRoutineTab(page).tap();
  await page.getByRole('switch').tap();
  await scrollToCenter(getButton(page, 'New routine'));
  await saveScreenshot(page, 'routine-paused');
  await getButton(page, 'Edit Wash day').tap();
  await saveScreenshot(page, 'routine-menu');
  await getSheetButton(page, 'Rename routine').tap();
  await saveScreenshot(page, 'routine-rename');
  await getSheetButton(page, 'Save name').tap();
  await getButton(page, 'Edit Wash day').tap();
  await tapInSheet(getButton(page, 'Delete routine'));
  await saveScreenshot(page, 'routine-delete');
});

test('adding a product and finishing a wash offline', async ({ app, page, network }) => {
  const member = await createMember();
  await createRoutine(member, {
    steps: [{ action: 'treat', text: 'Leave on for 20 minutes', frequency: 'wash-day' }],
  });
  await createRoutine(member, { name: 'Daily refresh' });
  await saveWashSchedule(member);
  await app.openAs(member);
  await openProduct(page, getSampleProduct('longName'));
  await getButton(page, 'Add to routine').tap();
  await saveScreenshot(page, 'routine-add-product');
  await network.goOffline();
  await tapInSheet(getButton(page, /^Wash day/));
  await getButton(page, 'Edit step').waitFor();
  await app.restart();
  await getRoutineTab(page).tap();
  await page.getByTestId('routine-step').getByRole('checkbox').tap();
  await scrollToCenter(getButton(page, 'Add a progress entry for today'));
  await saveScreenshot(page, 'routine-wash-done-offline');
});

test('loading and error', async ({ app, page, network }) => {
  const releaseRoute = await network.delayRoute('GET /routines');
  const member = await app.openAsMember();
  await getRoutineTab(page).tap();
  await saveScreenshot(page, 'routine-loading');
  await releaseRoute();
  await network.failRoute('GET /routines');
  await app.openAs(member);
  await getRoutineTab(page).tap();
  await page.getByRole('heading', { name: 'Your routines didn’t load' }).waitFor();
  await saveScreenshot(page, 'routine-error');
});

test('guest', async ({ app, page }) => {
  await app.openAsGuest();
  await getRoutineTab(page).tap();
  await saveScreenshot(page, 'routine-guest');
});

test('reminders', async ({ app, page }) => {
  const member = await createMember();
  await createRoutine(member, { name: 'Daily refresh' });
  await app.openAs(member);
  await openFromMe(page, /^Reminders/);
  await saveScreenshot(page, 'reminders-off');
  const checkInSwitch = page.getByRole('switch', { name: 'Weekly check-in' });
  await page.getByRole('switch', { name: 'Routine reminder' }).tap();
  await checkInSwitch.tap();
  await saveScreenshot(page, 'reminders-on');
  await checkInSwitch.tap();
  await app.denyPermissions();
  await checkInSwitch.tap();
  await getButton(page, 'Open settings').waitFor();
  await saveScreenshot(page, 'reminders-denied');
});
