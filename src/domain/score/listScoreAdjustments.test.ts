import { listScoreAdjustments } from './listScoreAdjustments';

const DEFAULTS = { baseScore: 60, appliedCap: null };

test('lists nothing when the subtotal is the score', () => {
  const arithmetic = { ...DEFAULTS, subtotal: 82, unclampedScore: 82, score: 82 };

  expect(listScoreAdjustments(arithmetic)).toEqual([]);
});

test('lists the cap without a rounding step', () => {
  const arithmetic = { ...DEFAULTS, subtotal: 59.5, appliedCap: 50, unclampedScore: 50, score: 50 };

  expect(listScoreAdjustments(arithmetic)).toEqual([
    { kind: 'subtotal', value: 59.5 },
    { kind: 'cap', value: 50 },
  ]);
});

test('lists rounding before the upper clamp', () => {
  const arithmetic = { ...DEFAULTS, subtotal: 104.5, unclampedScore: 105, score: 100 };

  expect(listScoreAdjustments(arithmetic)).toEqual([
    { kind: 'subtotal', value: 104.5 },
    { kind: 'rounding', value: 105 },
    { kind: 'maximum', value: 100 },
  ]);
});

test('lists the lower clamp', () => {
  const arithmetic = { ...DEFAULTS, subtotal: -15, unclampedScore: -15, score: 0 };

  expect(listScoreAdjustments(arithmetic).at(-1)).toEqual({ kind: 'minimum', value: 0 });
});
