import { stepActionValues } from '@/api/schema';
import { createProduct } from '@test/factories/products';
import { createRoutine, createStep } from '@test/factories/routines';

import { addProductToSteps, findSuggestionTarget, listMissingCategories } from './productSteps';

describe('addProductToSteps', () => {
  test('assigns the product to a step of its action that has none', () => {
    const product = createProduct({ category: 'gel' });
    const step = createStep({ action: 'style' });

    expect(addProductToSteps([step], product, 'new')).toEqual([
      { ...step, product, productId: product.id },
    ]);
  });

  test('inserts a new step in the usual order of actions', () => {
    const steps = [createStep({ action: 'cleanse' }), createStep({ action: 'seal' })];

    const result = addProductToSteps(steps, createProduct({ category: 'mask' }), 'new');

    expect(result.map(({ action }) => action)).toEqual(['cleanse', 'treat', 'seal']);
  });

  test('gives a new step the recurrence of the first step', () => {
    const steps = [createStep({ frequency: 'weekly', weekday: 2 })];

    const result = addProductToSteps(steps, createProduct({ category: 'oil' }), 'new');

    expect(result[1]).toMatchObject({ id: 'new', frequency: 'weekly', weekday: 2 });
  });

  test('does not add a product twice', () => {
    const product = createProduct();
    const steps = [createStep({ product })];

    expect(addProductToSteps(steps, product, 'new')).toEqual(steps);
  });
});

describe('listMissingCategories', () => {
  test('is empty without a routine', () => {
    expect(listMissingCategories([])).toEqual([]);
  });

  test('omits the categories of the products in any routine', () => {
    const routines = (['shampoo', 'gel'] as const).map((category) =>
      createRoutine({ steps: [createStep({ product: createProduct({ category }) })] }),
    );

    expect(listMissingCategories(routines).join()).toBe(
      'cowash,conditioner,leave-in,cream,oil,mask',
    );
  });
});

describe('findSuggestionTarget', () => {
  test('targets an action that has no step', () => {
    const actions = stepActionValues.filter((action) => action !== 'seal');
    const routine = createRoutine({ steps: actions.map((action) => createStep({ action })) });

    expect(findSuggestionTarget([routine])).toEqual({ missing: 'step', categories: ['oil'] });
  });

  test('targets an action without a product once every action has a step', () => {
    const steps = stepActionValues.map((action) =>
      createStep({ action, product: action === 'style' ? null : createProduct() }),
    );

    expect(findSuggestionTarget([createRoutine({ steps })])).toEqual({
      missing: 'product',
      categories: ['cream', 'gel'],
    });
  });

  test('finds none once every action has a product', () => {
    const steps = stepActionValues.map((action) =>
      createStep({ action, product: createProduct() }),
    );

    expect(findSuggestionTarget([createRoutine({ steps })])).toBeUndefined();
  });
});
