import type { DoubtfulName, LabelDraft, LabelItem, LabelPreview } from '@/api/schema';
import type { ScanTarget } from '@/domain/scanTarget';

import type { TestContext } from '../createTestContext';
import type { Routes } from '../fakeApi';
import { createLabel } from './labels';

export const PHOTO_ROUTE = 'POST /labels/photo';
export const ANALYSIS_ROUTE = 'POST /labels/analysis';
export const LABEL_TEXT = 'Water, Glycerin';

export function createLabelDraft(overrides: Partial<LabelDraft> = {}): LabelDraft {
  return { outcome: 'complete', text: LABEL_TEXT, ...overrides };
}

export function createLabelPreview(
  ingredients?: LabelItem[],
  doubtfulNames: DoubtfulName[] = [],
): LabelPreview {
  return { ...createLabel(ingredients), doubtfulNames };
}

/** Fake API routes that read every photo and every text as `LABEL_TEXT`. */
export function createLabelRoutes(overrides: Routes = {}): Routes {
  return {
    [PHOTO_ROUTE]: () => createLabelDraft(),
    [ANALYSIS_ROUTE]: () => createLabelPreview(),
    ...overrides,
  };
}

export async function addPhotoScan({ getStores }: TestContext, target: ScanTarget = {}) {
  const { photos, labelScans } = getStores();
  const photoId = (await photos.importPhoto('file:///cache/panel.jpg'))!;
  return { photoId, scanId: await labelScans.addPhoto(target, photoId) };
}

export function addTextScan({ getStores }: TestContext, target: ScanTarget = {}) {
  return getStores().labelScans.addText(target, { text: LABEL_TEXT, isPartial: false });
}
