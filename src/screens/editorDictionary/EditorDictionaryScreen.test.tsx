import { createTestContext } from '@test/createTestContext';
import { createDictionaryEntry } from '@test/factories/submissions';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton, pressOption } from '@test/userActions';

import { EditorDictionaryScreen } from './EditorDictionaryScreen';

async function renderDictionary() {
  const entry = createDictionaryEntry({ inciName: 'Glycerin' });
  const context = await createTestContext({
    routes: {
      'GET /editor/unknown-names': () => [{ name: 'Zorbex', productCount: 3 }],
      'GET /ingredients': ({ query }) => ({
        items: entry.inciName.includes(String(query.get('q'))) ? [entry] : [],
        nextOffset: null,
      }),
    },
  });
  return { ingredientId: entry.id, ...(await renderScreen(EditorDictionaryScreen, context)) };
}

test('opens an entry for editing', async () => {
  const { ingredientId, onNavigate } = await renderDictionary();

  await pressButton('Glycerin, Humectant');

  expect(onNavigate).toHaveBeenCalledWith('IngredientForm', { ingredientId });
});

test('offers to add a name that no entry matches', async () => {
  const { onNavigate } = await renderDictionary();

  await fillFields({ 'Search ingredients': 'Quilmar' });
  await pressButton('Add as a new ingredient');

  expect(onNavigate).toHaveBeenCalledWith('IngredientForm', { name: 'Quilmar' });
});

test('leads from an unknown name to an alias of the chosen entry', async () => {
  const { ingredientId, onNavigate } = await renderDictionary();

  await pressOption('Unknown names');
  await pressButton('Zorbex, In 3 products');
  await fillFields({ 'Search ingredients': 'Glyc' });
  await pressButton('Glycerin, Humectant');

  expect(onNavigate).toHaveBeenCalledWith('IngredientForm', { ingredientId, name: 'Zorbex' });
});
