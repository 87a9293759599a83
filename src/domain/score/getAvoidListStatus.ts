import type { HairProfile } from '@/api/schema';

import type { ScoreExplanation } from './explainScore';

/** `unconfirmed`: nothing avoided was found, but an unknown or unread ingredient could be. */
type AvoidListStatus = 'empty' | 'violated' | 'unconfirmed' | 'clear';

export function getAvoidListStatus(
  { isAvoided, unknownCount }: ScoreExplanation,
  { avoid, customAvoid }: HairProfile,
  { isPartial = false } = {},
): AvoidListStatus {
  if (avoid.length === 0 && customAvoid.length === 0) return 'empty';
  if (isAvoided) return 'violated';
  return unknownCount > 0 || isPartial ? 'unconfirmed' : 'clear';
}
