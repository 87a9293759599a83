import {
  createIngredient,
  createIngredients,
  createLabel,
  type IngredientName,
} from '@test/factories/labels';

import { compareLabels, formatLabelText } from './labelChanges';

const createLabelOf = (...names: IngredientName[]) => createLabel(createIngredients(...names));

test('lists added and removed ingredients with their positions', () => {
  const changes = compareLabels(
    createLabelOf('Water', 'Dimethicone', 'Glycerin'),
    createLabelOf('Water', 'Glycerin', 'Honey'),
  );

  expect(changes).toMatchObject({
    added: [{ item: { name: 'Honey' }, position: 3 }],
    removed: [{ item: { name: 'Dimethicone' }, position: 2 }],
    isReordered: false,
  });
});

test('treats another name of the same entry as no change', () => {
  const nextLabel = createLabel([createIngredient({ name: 'Aqua', inciName: 'Water' })]);

  const changes = compareLabels(createLabelOf('Water'), nextLabel);

  expect(changes).toEqual({ added: [], removed: [], isReordered: false });
});

test('detects a new order of the shared ingredients', () => {
  const changes = compareLabels(createLabelOf('Water', 'Honey'), createLabelOf('Honey', 'Water'));

  expect(changes.isReordered).toBe(true);
});

test('reports an ingredient that moves to "may contain"', () => {
  const nextLabel = { ...createLabelOf('Water'), mayContain: createIngredients('Parfum') };

  const changes = compareLabels(createLabelOf('Water', 'Parfum'), nextLabel);

  expect(changes).toMatchObject({ added: [{ position: null }], removed: [{ position: 2 }] });
});

test('formats "may contain" items after the list', () => {
  const label = { ...createLabelOf('Water', 'Honey'), mayContain: createIngredients('Parfum') };

  expect(formatLabelText(label)).toBe('Water, Honey. May contain: Parfum');
});
