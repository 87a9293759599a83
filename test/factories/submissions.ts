import { randomUUID } from 'node:crypto';

import type {
  EditorQueueItem,
  EditorQueuePage,
  EditorSubmission,
  Ingredient,
  Product,
  Submission,
} from '@/api/schema';

import { createProduct } from './products';

/** Returns a pending submission of `product`, or a correction to it with `kind: 'correction'`. */
export function createSubmission(
  overrides: Partial<Submission> = {},
  product: Product = createProduct(),
): Submission {
  const { id, barcode, name, brand, category, imageUrl } = product;
  return {
    id: overrides.kind === 'correction' ? randomUUID() : id,
    revisionId: randomUUID(),
    kind: 'product',
    status: 'pending',
    rejectReason: null,
    product: { id, barcode, name, brand, category, imageUrl },
    labelText: 'Water, Honey',
    frontPhotoId: null,
    panelPhotoId: null,
    submittedAt: '2026-10-01T12:00:00Z',
    ...overrides,
  };
}

export function createEditorSubmission(
  overrides: Partial<Submission> = {},
  product: Product = createProduct(),
): EditorSubmission {
  return {
    submission: { ...createSubmission(overrides, product), submitterName: 'submitter' },
    product: { ...product, claims: [] },
    label: product.label,
  };
}

export function createQueuePage(items: EditorQueueItem[]): EditorQueuePage {
  return { items, nextOffset: null, totalCount: items.length };
}

export function createDictionaryEntry(overrides: Partial<Ingredient> = {}): Ingredient {
  return {
    id: randomUUID(),
    inciName: 'Glycerin',
    commonName: null,
    aliases: ['Glycerol'],
    functions: ['humectant'],
    keywords: [],
    explanation: 'Draws water into hair.',
    isEditorModified: false,
    ...overrides,
  };
}
