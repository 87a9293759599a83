import { randomInt, randomUUID } from 'node:crypto';

import type { Product } from '@/api/schema';
import { calculateCheckDigit } from '@/domain/barcode';

import { createLabel } from './labels';

/** Returns a valid EAN-13 code in the in-store range. */
export function createBarcode(): string {
  const dataDigits = `299${randomInt(100_000_000, 1_000_000_000)}`;
  return `${dataDigits}${calculateCheckDigit(dataDigits)}`;
}

/** A Product is also a ProductSummary. */
export function createProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: randomUUID(),
    barcode: createBarcode(),
    name: 'Everyday Curl Cream',
    brand: 'Marigold & Moss',
    category: 'cream',
    imageUrl: null,
    priceTier: 2,
    status: 'published',
    reviewCount: 0,
    ratingAvg: null,
    rebuyCount: 0,
    source: null,
    label: createLabel(),
    updatedAt: '2026-10-01T12:00:00Z',
    labelUpdatedAt: '2026-10-01T12:00:00Z',
    ...overrides,
  };
}
