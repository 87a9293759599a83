import { createEntry } from '@test/factories/progressEntries';

import {
  chooseDefaultComparison,
  chooseEntryComparison,
  replaceComparisonPhoto,
} from './photoComparison';

const createEntries = (...photoIdLists: string[][]) =>
  photoIdLists.map((photoIds) => createEntry({ photoIds }));
const createPhoto = (photoId: string) => ({ photoId, entry: createEntry({ photoIds: [photoId] }) });

test('has no comparison with one photo', () => {
  expect(chooseDefaultComparison(createEntries(['a'], []))).toBeNull();
});

test('pairs the first photos of the oldest and newest entries that have any', () => {
  expect(
    chooseDefaultComparison(createEntries([], ['a', 'b'], ['c'], ['d', 'e'], [])),
  ).toMatchObject({
    before: { photoId: 'a' },
    after: { photoId: 'd' },
  });
});

test('pairs two photos of the only entry', () => {
  expect(chooseDefaultComparison(createEntries(['a', 'b']))).toMatchObject({
    before: { photoId: 'a' },
    after: { photoId: 'b' },
  });
});

test('pairs an entry with the oldest photo', () => {
  const entry = createEntry({ photoIds: ['b'] });
  const entries = [createEntry({ photoIds: ['a'] }), entry, createEntry({ photoIds: ['c'] })];

  expect(chooseEntryComparison(entries, entry)).toMatchObject({
    before: { photoId: 'a' },
    after: { photoId: 'b' },
  });
});

test('pairs the oldest entry with the newest photo', () => {
  const entry = createEntry({ photoIds: ['a'] });

  expect(chooseEntryComparison([entry, ...createEntries(['b'], ['c'])], entry)).toMatchObject({
    before: { photoId: 'a' },
    after: { photoId: 'c' },
  });
});

test('swaps the sides when one is given the photo of the other', () => {
  const before = createPhoto('a');
  const after = createPhoto('b');

  expect(replaceComparisonPhoto({ before, after }, 'before', after)).toEqual({
    before: after,
    after: before,
  });
});
