import { extractMatchWords } from './matchWords';

test.each([
  ['Beurre de KARITÉ', ['beurre', 'de', 'karite']],
  ['Sulphates', ['sulfate']],
  ['berries, peaches & mangoes', ['berry', 'peach', 'mango']],
  ['Aloes', ['aloe']],
  ['lemongrass SLS', ['lemongrass', 'sls']],
  ['PEG-40 oil_oils', ['peg', '40', 'oil']],
  ['масло ши', ['масло', 'ши']],
  ['(*)', []],
])('extracts the words of "%s"', (text, expectedWords) => {
  expect(extractMatchWords(text)).toEqual(expectedWords);
});
