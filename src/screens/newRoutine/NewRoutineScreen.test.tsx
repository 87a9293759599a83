import { screen, waitFor } from '@testing-library/react-native';

import { createProduct } from '@test/factories/products';
import { createWashSchedule } from '@test/factories/routines';
import { createProfile } from '@test/factories/users';
import { renderWithRoutines } from '@test/renderWithRoutines';
import { fillFields, pressButton, pressOption } from '@test/userActions';

import { NewRoutineScreen } from './NewRoutineScreen';

test('creates a routine from a template suited to the profile, and opens it', async () => {
  const profile = createProfile({ curlPattern: '4C' });
  const { getRoutines, onNavigate } = await renderWithRoutines(NewRoutineScreen, {}, { profile });

  await pressOption(/^Night/);
  await pressButton('Create routine');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Tabs', {
      screen: 'RoutineTab',
      params: { routineId: getRoutines()[0]?.id },
    }),
  );
  expect(getRoutines()).toMatchObject([
    { name: 'Night', steps: [{ text: 'Chunky twists under a bonnet', validFrom: '2026-03-10' }] },
  ]);
});

test('saves the wash days with the first wash routine', async () => {
  const { getLatestSchedule } = await renderWithRoutines(NewRoutineScreen);

  await pressOption('Saturday');
  await pressButton('Create routine');

  await waitFor(() => expect(getLatestSchedule()?.weekdays).toEqual([2, 6]));
});

test('does not ask for wash days that are already set', async () => {
  const washSchedules = [createWashSchedule({ weekdays: [6] })];

  await renderWithRoutines(NewRoutineScreen, { washSchedules });

  expect(screen.queryByText('Which days do you wash?')).toBeNull();
});

test('keeps a typed name when the template changes', async () => {
  await renderWithRoutines(NewRoutineScreen);

  await fillFields({ Name: 'Gym day' });
  await pressOption(/^Night/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym day');
});

test('refuses a blank name', async () => {
  await renderWithRoutines(NewRoutineScreen);

  await fillFields({ Name: '   ' });
  await pressButton('Create routine');

  expect(await screen.findByText('Give this routine a name.')).toBeOnTheScreen();
});

test('includes the product that it was opened with, and returns to it', async () => {
  const product = createProduct({ category: 'shampoo' });
  const params = { product };
  const { getRoutines, onGoBack } = await renderWithRoutines(NewRoutineScreen, {}, { params });

  await pressButton('Create routine');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(getRoutines()[0]?.steps[0]).toMatchObject({ action: 'cleanse', productId: product.id });
});

test('can be submitted again after a failed save', async () => {
  const { context, getRoutines } = await renderWithRoutines(NewRoutineScreen);
  context.services.keyValueStorage.capacity = 0;
  await pressButton('Create routine');
  await screen.findByText(/Couldn’t save this on your phone/);
  context.services.keyValueStorage.capacity = Infinity;

  await pressButton('Create routine');

  await waitFor(() => expect(getRoutines()).toHaveLength(1));
});

test('creates one routine for a double tap', async () => {
  const { getRoutines, onNavigate } = await renderWithRoutines(NewRoutineScreen);

  await pressButton('Create routine');
  await pressButton('Create routine');

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(getRoutines()).toHaveLength(1);
});
