import { screen } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createFavorite, createFavoriteRoutes } from '@test/factories/favorites';
import { renderWithApp } from '@test/renderWithApp';
import { fillFields, pressButton } from '@test/userActions';

import { FavoriteNoteCard } from './FavoriteNoteCard';

async function renderAndTypeNote(text: string, savedNote = '') {
  const favorite = createFavorite({ note: savedNote });
  const context = await createTestContext({ routes: createFavoriteRoutes([favorite]) });
  await renderWithApp(<FavoriteNoteCard productId={favorite.product.id} />, context);
  await pressButton(/^(Add a|Edit) note/);
  await fillFields({ 'Your note': text });
  return context;
}

test('saves a note without its surrounding whitespace', async () => {
  await renderAndTypeNote(' Best on damp hair\n');

  await pressButton('Save note');

  expect(await screen.findByLabelText('Edit note, Best on damp hair')).toBeOnTheScreen();
});

test('saving a blank note deletes it', async () => {
  await renderAndTypeNote(' ', 'Best on damp hair');

  await pressButton('Save note');

  expect(await screen.findByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
});

test('names the limit of a note that is too long', async () => {
  await renderAndTypeNote('a'.repeat(2001));

  await pressButton('Save note');

  expect(await screen.findByText(/The limit is 2,000 characters/)).toBeOnTheScreen();
});

test('keeps the text when the save fails', async () => {
  const context = await renderAndTypeNote('Best on damp hair');
  context.services.keyValueStorage.capacity = 0;

  await pressButton('Save note');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Best on damp hair')).toBeOnTheScreen();
});

test('returns to unsaved text when closing is declined', async () => {
  await renderAndTypeNote('Best on damp hair');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Best on damp hair')).toBeOnTheScreen();
});

test('keeps the saved note when an edit is discarded', async () => {
  await renderAndTypeNote('Too heavy', 'Best on damp hair');

  await pressButton('Close');
  await pressButton('Discard changes');

  expect(await screen.findByLabelText('Edit note, Best on damp hair')).toBeOnTheScreen();
});
