import type { ProgressEntry } from '@/api/schema';

export const COMPARISON_SIDES = ['before', 'after'] as const;

export type ComparisonSide = (typeof COMPARISON_SIDES)[number];

export interface EntryPhoto {
  photoId: string;
  entry: ProgressEntry;
}

export type PhotoComparison = Record<ComparisonSide, EntryPhoto>;

export function listEntryPhotos(entries: readonly ProgressEntry[]): EntryPhoto[] {
  return entries.flatMap((entry) => entry.photoIds.map((photoId) => ({ photoId, entry })));
}

/**
 * Pairs the first photos of the oldest and newest entries, which tend to share an angle, or else
 * two photos of the only entry. Returns null with fewer than two photos.
 */
export function chooseDefaultComparison(entries: readonly ProgressEntry[]): PhotoComparison | null {
  const [before, ...laterPhotos] = listEntryPhotos(entries);
  const newestEntry = laterPhotos.at(-1)?.entry;
  const after = laterPhotos.find(({ entry }) => entry === newestEntry);
  return before && after ? { before, after } : null;
}

/** Pairs `entry` with the oldest photo, or with the newest if `entry` holds the oldest. */
export function chooseEntryComparison(
  entries: readonly ProgressEntry[],
  entry: ProgressEntry,
): PhotoComparison | null {
  const [photo] = listEntryPhotos([entry]);
  const comparison = chooseDefaultComparison(entries);
  if (!photo || !comparison) return null;
  return comparison.before.entry.id === entry.id ? comparison : { ...comparison, after: photo };
}

/** Selecting the photo of the other side swaps the two. */
export function replaceComparisonPhoto(
  comparison: PhotoComparison,
  side: ComparisonSide,
  photo: EntryPhoto,
): PhotoComparison {
  const result: PhotoComparison = { ...comparison, [side]: photo };
  if (result.before.photoId !== result.after.photoId) return result;
  return { before: comparison.after, after: comparison.before };
}

export function getComparedPhotoIds({ before, after }: PhotoComparison) {
  return { beforePhotoId: before.photoId, afterPhotoId: after.photoId };
}
