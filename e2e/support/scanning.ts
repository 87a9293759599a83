import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { test, type Page } from '@playwright/test';

import { runServerCommand } from './apiServer';
import { getButton, getField } from './locators';
import { choosePhotos } from './photos';

/** Valid, and never in the catalog: a test that submits a product needs a barcode of its own. */
export const UNKNOWN_BARCODE = '2990000009999';

/** Longer than the server's own limit for reading a photo. */
export const OCR_TIMEOUT_MS = 60_000;

export async function openScanner(page: Page, mode?: 'Ingredients') {
  await page.getByRole('tab', { name: 'Scan' }).tap();
  if (mode) await page.getByRole('radio', { name: mode }).tap();
}

export async function enterBarcode(page: Page, text: string) {
  await getButton(page, 'Enter barcode').tap();
  await getField(page, 'Barcode').fill(text);
  await getButton(page, 'Look it up').tap();
}

export async function enterLabelText(page: Page, text: string) {
  await getButton(page, 'Paste or type').tap();
  await getField(page, 'Ingredient list').fill(text);
}

export function chooseLabelPhoto(page: Page, photo: Buffer) {
  return choosePhotos(getButton(page, 'Choose photo'), [photo]);
}

/** Returns a JPEG of `text` on a bottle. `styleArgs` are options of `dev.label_panel`. */
export async function renderLabelPanel(text: string, ...styleArgs: string[]): Promise<Buffer> {
  const outputPath = test.info().outputPath(`panel-${randomUUID()}.jpg`);
  const args = ['--text', text, '--output', outputPath, ...styleArgs];
  await runServerCommand('python', '-m', 'dev.label_panel', ...args);
  return readFile(outputPath);
}
