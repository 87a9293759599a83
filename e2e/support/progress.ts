import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createMultipartOptions } from '@/api/client';
import type { ProgressEntryInput } from '@/api/schema';
import { createEntryInput } from '@test/factories/progressEntries';

import type { Account } from './accounts';
import { openFromMe } from './accountSteps';
import { getButton } from './locators';
import { pickFromLibrary } from './photoPicker';

export function openProgress(page: Page) {
  return openFromMe(page, /^Progress/);
}

export function getEntryCards(page: Page) {
  return page.getByRole('button', { name: /, Moisture \d of 5, / });
}

/** Adds `photos` to the PhotoField on screen. */
export async function addPhotos(page: Page, photos: Buffer[]) {
  await pickFromLibrary(getButton(page, 'Add a photo'), photos);
  await getButton(page, 'Adding your photo').waitFor({ state: 'hidden' });
}

export async function selectRatings(page: Page) {
  for (const name of ['Moisture 4 of 5', 'Definition 3 of 5', 'Frizz 2 of 5']) {
    await page.getByRole('radio', { name }).tap();
  }
}

export async function seedEntry(
  { api }: Account,
  overrides: Partial<ProgressEntryInput>,
  photos: Buffer[] = [],
) {
  const photoIds: string[] = [];
  for (const photo of photos) {
    const id = randomUUID();
    const file = new Blob([new Uint8Array(photo)], { type: 'image/jpeg' });
    await api.POST('/media', createMultipartOptions({ id, purpose: 'progress' as const }, file));
    photoIds.push(id);
  }
  await api.POST('/progress', { body: createEntryInput({ photoIds, ...overrides }) });
}
