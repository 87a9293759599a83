import { brandPalettes, type BrandPalette } from '@/theme/artColors';

const MAX_INITIAL_COUNT = 2;

/** Returns the same palette for every product of `brand`, whatever its letter case. */
export function getBrandPalette(brand: string): BrandPalette {
  let hash = 0;
  for (const character of brand.toLowerCase()) {
    hash = (hash * 31 + character.charCodeAt(0)) >>> 0;
  }
  return brandPalettes[hash % brandPalettes.length] ?? brandPalettes[0];
}

export function getBrandInitials(brand: string): string {
  return brand
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, MAX_INITIAL_COUNT)
    .join('')
    .toUpperCase();
}
