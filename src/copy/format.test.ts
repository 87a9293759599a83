import { formatCount, formatOrdinal, joinWords } from './format';

test.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th', '20th', '21st', '102nd', '112th'])(
  'formatOrdinal gives %s',
  (expected) => {
    expect(formatOrdinal(parseInt(expected, 10))).toBe(expected);
  },
);

test.each([
  [1, '1 review'],
  [1200, '1,200 reviews'],
])('formatCount writes %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'review')).toBe(expected);
});

test.each([
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('joinWords writes %j as "%s"', (words, expected) => {
  expect(joinWords(words)).toBe(expected);
});
