import type { ProgressEntry } from '@/api/schema';
import { parseCalendarDate } from '@/domain/calendarDate';
import type { LengthUnit } from '@/domain/progress/length';
import type { RootStackParamList } from '@/navigation/routes';
import { createProgressContext } from '@test/createProgressContext';
import { getPastDate } from '@test/factories/dates';
import { createProduct } from '@test/factories/products';
import { createEntry } from '@test/factories/progressEntries';
import { renderScreen } from '@test/renderWithApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ProgressEntryFormScreen } from './ProgressEntryFormScreen';

interface FormOptions {
  entries?: ProgressEntry[];
  lengthUnit?: LengthUnit;
  params?: RootStackParamList['ProgressEntryForm'];
}

async function renderForm({ entries, lengthUnit = 'cm', params }: FormOptions = {}) {
  const context = await createProgressContext(entries);
  await context.getStores().settings.updateSettings({ lengthUnit });
  const { onGoBack } = await renderScreen(ProgressEntryFormScreen, context, params);
  const expectServerEntries = (...expected: Partial<ProgressEntry>[]) =>
    waitFor(() => expect(context.listServerEntries()).toMatchObject(expected));
  return { context, onGoBack, expectServerEntries };
}

function renderEditForm(entry: ProgressEntry, lengthUnit?: LengthUnit) {
  return renderForm({ entries: [entry], lengthUnit, params: { entryId: entry.id } });
}

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));
const enterLength = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Length, stretched'), text);
const enterNote = (text: string) => fireEvent.changeText(screen.getByLabelText('Note'), text);

async function selectRatings() {
  for (const name of [/^Moisture 4/, /^Definition 3/, /^Frizz 2/]) {
    await fireEvent.press(screen.getByRole('radio', { name }));
  }
}

async function selectDate(date: string) {
  await pressButton(/^Date/);
  await fireEvent(screen.getByTestId('date-time-picker'), 'change', parseCalendarDate(date));
}

test('saves three ratings as today’s entry', async () => {
  const { expectServerEntries, onGoBack } = await renderForm();

  await selectRatings();
  await pressButton('Save entry');

  await expectServerEntries({
    date: getPastDate(0),
    moisture: 4,
    definition: 3,
    frizz: 2,
    lengthCm: null,
  });
  expect(onGoBack).toHaveBeenCalled();
});

test('saves one entry when Save is tapped twice', async () => {
  const { context, expectServerEntries } = await renderForm();
  await selectRatings();

  await pressButton('Save entry');
  await pressButton('Save entry');

  await expectServerEntries({ moisture: 4 });
  expect(context.getStores().progress.state.getState().records).toHaveLength(1);
});

test('names a missing rating', async () => {
  await renderForm();

  await pressButton('Save entry');

  expect(await screen.findByText('Rate your frizz from 1 to 5.')).toBeOnTheScreen();
});

test('saves a past date', async () => {
  const { expectServerEntries } = await renderEditForm(createEntry());

  await selectDate('2024-12-31');
  await pressButton('Save entry');

  await expectServerEntries({ date: '2024-12-31' });
});

test('refuses a future date as soon as it is picked', async () => {
  await renderForm();

  await selectDate('2999-01-01');

  expect(await screen.findByText(/^That date is in the future/)).toBeOnTheScreen();
});

test('keeps a stored date that a change of time zone has put after today', async () => {
  const tomorrow = getPastDate(-1);
  const { expectServerEntries } = await renderEditForm(createEntry({ date: tomorrow }));

  await enterNote('Landed');
  await pressButton('Save entry');

  await expectServerEntries({ date: tomorrow, note: 'Landed' });
});

test('refuses a length that is not a number and keeps the other fields', async () => {
  const { onGoBack } = await renderEditForm(createEntry());
  await enterNote('Soft ends');

  await enterLength('abc');
  await pressButton('Save entry');

  expect(await screen.findByText('Enter the length as a number, like 21.5.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Soft ends');
  expect(onGoBack).not.toHaveBeenCalled();
});

test('stores a fraction of inches in centimeters', async () => {
  const { expectServerEntries } = await renderEditForm(createEntry(), 'in');

  await enterLength('8 1/2');
  await pressButton('Save entry');

  await expectServerEntries({ lengthCm: 21.59 });
});

test('keeps the stored centimeters of an entry that is edited in inches', async () => {
  const { expectServerEntries } = await renderEditForm(createEntry({ lengthCm: 21.8 }), 'in');
  expect(screen.getByLabelText('Length, stretched')).toHaveDisplayValue('8.58');

  await enterNote('Soft ends');
  await pressButton('Save entry');

  await expectServerEntries({ note: 'Soft ends', lengthCm: 21.8 });
});

test('clears a stored length', async () => {
  const { expectServerEntries } = await renderEditForm(createEntry({ lengthCm: 21.8 }));

  await enterLength('');
  await pressButton('Save entry');

  await expectServerEntries({ lengthCm: null });
});

test('repeats a length with another unit in the member’s unit', async () => {
  await renderForm();

  await enterLength('8"');

  expect(screen.getByText('That’s 20.3 cm')).toBeOnTheScreen();
});

test('shows the last length before the selected date', async () => {
  await renderForm({
    entries: [
      createEntry({ date: '2025-01-01', lengthCm: 19 }),
      createEntry({ date: '2025-03-01', lengthCm: 21.5 }),
    ],
  });

  await selectDate('2025-02-01');

  expect(screen.getByText('Last time: 19 cm')).toBeOnTheScreen();
});

test('refuses a note over the limit', async () => {
  await renderEditForm(createEntry());

  await enterNote('a'.repeat(2001));
  await pressButton('Save entry');

  expect(await screen.findByText(/2,000 characters/)).toBeOnTheScreen();
});

test('saves the prefilled products that are not removed', async () => {
  const mask = createProduct({ name: 'Mask' });
  const products = [createProduct({ name: 'Gel' }), mask];
  const { expectServerEntries } = await renderForm({ params: { products } });

  await selectRatings();
  await pressButton('Remove Gel');
  await pressButton('Save entry');

  await expectServerEntries({ productIds: [mask.id] });
});

test('repeats the products of the last entry', async () => {
  await renderForm({ entries: [createEntry({ products: [createProduct({ name: 'Mask' })] })] });

  await pressButton(/^Same as last time/);

  expect(screen.getByRole('button', { name: 'Remove Mask' })).toBeOnTheScreen();
});

test('cannot be saved while a photo is being imported', async () => {
  const { context } = await renderForm();
  jest.spyOn(context.services.photoStore, 'importPhoto').mockReturnValue(new Promise(() => {}));

  await pressButton('Add a photo');
  await pressButton('Take a photo');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save entry' })).toBeDisabled());
});

test('stays open when the phone cannot store the entry', async () => {
  const { context, onGoBack } = await renderEditForm(createEntry());
  context.services.keyValueStorage.capacity = 0;

  await pressButton('Save entry');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(onGoBack).not.toHaveBeenCalled();
});
