import type { Page } from '@playwright/test';

import type { SignInRequest, SignUpRequest } from '@/api/schema';

import { getButton, getField } from './locators';

export async function openFromMe(page: Page, buttonName: string | RegExp) {
  await page.getByRole('tab', { name: 'Me', exact: true }).tap();
  await getButton(page, buttonName).tap();
}

export async function submitSignIn(page: Page, { email, password }: SignInRequest) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getField(page, 'Password').press('Enter');
}

export async function submitSignUp(page: Page, { displayName, ...credentials }: SignUpRequest) {
  await getField(page, 'Display name').fill(displayName);
  await submitSignIn(page, credentials);
}

/** Answers 4C, high porosity and the moisture goal, and stops on the summary. */
export async function completeProfileSetup(page: Page) {
  await page.getByRole('radio', { name: '4C' }).tap();
  await getButton(page, 'Continue').tap();
  await page.getByRole('radio', { name: 'High porosity' }).tap();
  await getButton(page, 'Continue').tap();
  await answerHairAndScalp(page);
  await getButton(page, 'Continue').tap();
  await page.getByRole('checkbox', { name: 'Moisture' }).tap();
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Save my profile').tap();
}

export async function answerHairAndScalp(page: Page) {
  for (const name of ['Density, High', 'Strand thickness, Medium', 'Scalp, Dry']) {
    await page.getByRole('radio', { name }).tap();
  }
}
