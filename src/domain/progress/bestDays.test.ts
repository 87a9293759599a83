import { createProduct } from '@test/factories/products';
import { createDailyEntries, createEntry } from '@test/factories/progressEntries';

import { analyzeBestDays } from './bestDays';

const gel = createProduct({ name: 'Gel' });
const mask = createProduct({ name: 'Mask' });
const oil = createProduct({ name: 'Oil' });

const createAverageEntries = (count: number) =>
  createDailyEntries(count, () => ({ products: [gel] }));

test('needs five entries that list products', () => {
  expect(analyzeBestDays([...createAverageEntries(4), createEntry()])).toBeNull();
});

test('counts the products of the highest-rated third', () => {
  const bestDays = analyzeBestDays([
    ...createAverageEntries(3),
    createEntry({ moisture: 5, products: [oil, mask] }),
    createEntry({ definition: 4, products: [mask] }),
  ]);

  expect(bestDays).toMatchObject({
    bestEntryCount: 2,
    usages: [
      { product: mask, bestCount: 2 },
      { product: oil, bestCount: 1 },
    ],
  });
});

test('does not fill the third with entries of the lowest rating', () => {
  const bestDays = analyzeBestDays([
    ...createAverageEntries(4),
    createEntry({ frizz: 1, products: [mask] }),
  ]);

  expect(bestDays).toMatchObject({ bestEntryCount: 1, usages: [{ product: mask }] });
});

test('uses every entry when all have the same rating', () => {
  expect(analyzeBestDays(createAverageEntries(5))).toMatchObject({ bestEntryCount: 5 });
});

test('ranks a product of the best days above one that is used every day', () => {
  const bestDays = analyzeBestDays([
    ...createAverageEntries(4),
    createEntry({ moisture: 5, products: [gel, mask] }),
  ]);

  expect(bestDays?.usages).toMatchObject([{ product: mask }, { product: gel }]);
});
