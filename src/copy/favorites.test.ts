import { summarizeMatchLevels } from './favorites';

const ZERO_COUNTS = { great: 0, ok: 0, poor: 0, avoid: 0, unscored: 0 };

test.each([
  [{ great: 6, ok: 3 }, 9, 'Six are a great match for you.'],
  [{ great: 1, avoid: 1 }, 2, 'One is a great match for you.'],
  [{ great: 12, ok: 1 }, 13, '12 are a great match for you.'],
  [{ great: 3 }, 3, 'Every one is a great match for you.'],
  [{ ok: 1 }, 1, 'This one is OK for your hair.'],
  [{ unscored: 2 }, 2, 'Nothing here has a score yet.'],
  [{ poor: 1, avoid: 1 }, 2, 'Your great match is still out there.'],
])('summarizes %j of %i favorites', (counts, totalCount, expectedSentence) => {
  expect(summarizeMatchLevels({ ...ZERO_COUNTS, ...counts }, totalCount)).toBe(expectedSentence);
});
