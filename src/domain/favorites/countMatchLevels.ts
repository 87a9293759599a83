import type { MatchLevel } from '../score/calculateScore';
import type { ScoredFavorite } from './scoredFavorite';

export type MatchLevelCounts = Record<MatchLevel | 'unscored', number>;

export function countMatchLevels(favorites: readonly ScoredFavorite[]): MatchLevelCounts {
  const counts = { great: 0, ok: 0, poor: 0, avoid: 0, unscored: 0 };
  for (const { productScore } of favorites) counts[productScore?.matchLevel ?? 'unscored'] += 1;
  return counts;
}
