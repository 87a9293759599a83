import { createTestContext } from '@test/createTestContext';
import { createIngredient, createUnknownIngredient } from '@test/factories/labels';
import {
  ANALYSIS_ROUTE,
  createLabelDraft,
  createLabelPreview,
  createLabelRoutes,
  LABEL_TEXT,
  PHOTO_ROUTE,
} from '@test/factories/labelScans';
import { createErrorResponse, type Routes } from '@test/fakeApi';
import { renderWithApp } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';
import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { MAX_LABEL_LENGTH } from './fieldSchemas';
import { LabelTextField } from './LabelTextField';

function TestForm({ text, photoId }: { text: string; photoId: string }) {
  const { control } = useForm({ defaultValues: { text } });
  return <LabelTextField control={control} name="text" photoId={photoId} />;
}

async function renderField(text: string, routes?: Routes) {
  const context = await createTestContext({ routes: createLabelRoutes(routes) });
  const photoId = await context.getStores().photos.importPhoto('file:///cache/panel.jpg');
  await renderWithApp(<TestForm text={text} photoId={photoId!} />, context);
  return context;
}

function createUnknownNameRoutes(name: string, suggestions: string[]) {
  const preview = createLabelPreview([createUnknownIngredient(name)], [{ name, suggestions }]);
  return { [ANALYSIS_ROUTE]: () => preview };
}

test('marks an unknown name', async () => {
  await renderField('Verdalux', createUnknownNameRoutes('Verdalux', []));

  expect(await screen.findByLabelText('Verdalux, not recognized')).toBeOnTheScreen();
});

test('replaces a name with the tapped suggestion', async () => {
  await renderField('Water, Panthen', createUnknownNameRoutes('Panthen', ['Panthenol']));

  await pressButton('Replace Panthen with Panthenol');

  expect(await screen.findByDisplayValue('Water, Panthenol')).toBeOnTheScreen();
});

test('says how a misspelled name was read', async () => {
  const name = 'Glycerim';
  const item = createIngredient({ name, inciName: 'Glycerin', matchKind: 'misspelling' });
  const preview = createLabelPreview([item], [{ name, suggestions: ['Glycerin'] }]);

  await renderField(name, { [ANALYSIS_ROUTE]: () => preview });

  expect(await screen.findByText(/^We read this as Glycerin/)).toBeOnTheScreen();
});

test('names the length limit without a request', async () => {
  const { fakeApi } = await renderField('a'.repeat(MAX_LABEL_LENGTH + 1));

  expect(screen.getByText(/The limit is 10,000 characters/)).toBeOnTheScreen();
  expect(fakeApi.getRequests(ANALYSIS_ROUTE)).toEqual([]);
});

test('names the ingredient limit', async () => {
  await renderField(LABEL_TEXT, {
    [ANALYSIS_ROUTE]: () => createErrorResponse(422, 'too-many-ingredients'),
  });

  expect(await screen.findByText(/more than 200 ingredients/)).toBeOnTheScreen();
});

test('fills the text from the photo', async () => {
  await renderField('');

  await pressButton('Fill from photo');

  expect(await screen.findByDisplayValue(LABEL_TEXT)).toBeOnTheScreen();
});

test('restores the typed text when filling is undone', async () => {
  await renderField('Honey');

  await pressButton('Fill from photo');
  await pressButton('Undo');

  expect(await screen.findByDisplayValue('Honey')).toBeOnTheScreen();
});

test('keeps the typed text when the photo is blurred', async () => {
  const draft = createLabelDraft({ outcome: 'blurred', text: '' });
  await renderField('Honey', { [PHOTO_ROUTE]: () => draft });

  await pressButton('Fill from photo');

  expect(await screen.findByText('That photo is too blurry')).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('Honey')).toBeOnTheScreen();
});
