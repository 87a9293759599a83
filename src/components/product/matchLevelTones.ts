import type { MatchLevel } from '@/domain/score/calculateScore';
import type { Tone } from '@/theme/colors';

export const MATCH_LEVEL_TONES: Record<MatchLevel, Tone> = {
  great: 'green',
  ok: 'amber',
  poor: 'red',
  avoid: 'red',
};
