import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createDictionaryEntry } from '@test/factories/submissions';
import { createErrorResponse } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton, pressOption } from '@test/userActions';

import { IngredientFormScreen } from './IngredientFormScreen';

const SAVE_ROUTE = 'PUT /editor/ingredients/{ingredientId}';
const ENTRY = createDictionaryEntry({ aliases: ['Glycerol'] });

async function renderForm(params: { ingredientId?: string; name?: string }) {
  const context = await createTestContext({
    routes: { 'GET /editor/ingredients/{ingredientId}': () => ENTRY, [SAVE_ROUTE]: () => ENTRY },
  });
  await renderScreen(IngredientFormScreen, context, params);
  return { context, getSentBody: () => context.fakeApi.getRequests(SAVE_ROUTE)[0]?.body };
}

test('creates an entry for an unknown name', async () => {
  const { getSentBody } = await renderForm({ name: 'Zorbex' });

  await pressButton('Choose functions');
  await pressOption('Humectant');
  await pressButton('Done');
  await fillFields({ Explanation: 'Holds water.' });
  await pressButton('Save ingredient');

  await waitFor(() =>
    expect(getSentBody()).toEqual({
      inciName: 'Zorbex',
      commonName: null,
      functions: ['humectant'],
      explanation: 'Holds water.',
      aliases: [],
      keywords: [],
    }),
  );
});

test('adds an unknown name to the aliases of an entry', async () => {
  const { getSentBody } = await renderForm({ ingredientId: ENTRY.id, name: 'Zorbex' });

  await pressButton('Save ingredient');

  await waitFor(() => expect(getSentBody()?.aliases).toEqual(['Glycerol', 'Zorbex']));
});

test('removes an alias', async () => {
  const { getSentBody } = await renderForm({ ingredientId: ENTRY.id });

  await pressButton('Remove Glycerol');
  await pressButton('Save ingredient');

  await waitFor(() => expect(getSentBody()?.aliases).toEqual([]));
});

test('names the alias that belongs to another entry', async () => {
  const { context } = await renderForm({ ingredientId: ENTRY.id, name: 'Aqua' });
  const fields = [{ field: 'aliases.1', message: 'is a name of Water' }];
  context.fakeApi.setRoutes({
    [SAVE_ROUTE]: () => createErrorResponse(409, 'duplicate-ingredient', { fields }),
  });

  await pressButton('Save ingredient');

  expect(
    await screen.findByText('“Aqua” already belongs to another ingredient.'),
  ).toBeOnTheScreen();
});
