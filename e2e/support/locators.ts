import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getSheetButton(page: Page, name: string | RegExp) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

/** Unlike `getByLabel`, skips the fields of covered screens, which stay mounted. */
export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}
