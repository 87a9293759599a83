import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createTestContext } from '@test/createTestContext';
import { renderScreen } from '@test/renderWithApp';
import { pressButton, pressOption } from '@test/userActions';

import { ProfileSetupScreen } from './ProfileSetupScreen';

const OPTIONS_BY_STEP = [
  [/4C/],
  [/^High porosity/],
  [/^Density, Low/, /^Strand thickness, Fine/, /^Scalp, Oily/],
  [/^Moisture/],
];

afterEach(() => jest.restoreAllMocks());

async function renderAtStep(stepNumber: number) {
  const context = await createTestContext({ profile: null });
  const navigation = await renderScreen(ProfileSetupScreen, context);
  for (const options of OPTIONS_BY_STEP.slice(0, stepNumber - 1)) {
    for (const option of options) await pressOption(option);
    await pressButton('Continue');
  }
  return { context, ...navigation };
}

test('saves the answers of all five steps', async () => {
  const { context } = await renderAtStep(5);
  await pressOption(/^Sulfates/);

  await pressButton('Save my profile');

  expect(context.getStores().profile.state.getState().profile).toEqual({
    curlPattern: '4C',
    porosity: 'high',
    density: 'low',
    thickness: 'fine',
    scalp: 'oily',
    goals: ['moisture'],
    avoid: ['sulfates'],
    customAvoid: [],
  });
});

test('shows the summary after an offline save', async () => {
  const { context } = await renderAtStep(5);
  context.setOnline(false);

  await pressButton('Save my profile');

  expect(await screen.findByText(/prioritize butters and sealing oils/)).toBeOnTheScreen();
});

test('keeps the form when the device is full', async () => {
  const { context } = await renderAtStep(5);
  context.services.keyValueStorage.capacity = 0;

  await pressButton('Save my profile');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});

test('names the missing answer instead of advancing', async () => {
  await renderAtStep(3);
  await pressOption(/^Density, Low/);

  await pressButton('Continue');

  expect(await screen.findByText('Pick your strand thickness to go on.')).toBeOnTheScreen();
});

test('selects the result of the porosity quiz', async () => {
  await renderAtStep(2);
  await pressButton(/^I’m not sure/);
  for (const answer of [/^Takes a while/, /^A few hours/, /^Sit on top/]) await pressOption(answer);

  await pressButton('Use this result');

  expect(screen.getByRole('radio', { name: /^Low porosity/ })).toBeChecked();
});

test('the Android back button shows the previous step with its answer', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderAtStep(2);
  const handleBackPress = addEventListener.mock.calls[0]?.[1] as () => boolean;

  await act(handleBackPress);

  expect(screen.getByRole('radio', { name: /4C/ })).toBeChecked();
});

test('can be left for later', async () => {
  const { onGoBack } = await renderAtStep(1);

  await pressButton('Later');

  expect(onGoBack).toHaveBeenCalledTimes(1);
});
