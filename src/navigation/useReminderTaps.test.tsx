import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { AppProvider } from '@/AppProvider';
import { UiProviders } from '@/components/ui/UiProviders';
import { createTestContext, type TestContext } from '@test/createTestContext';

import { RootNavigator } from './RootNavigator';

const CASES = [
  ['routine', 'New routine'],
  ['progress', 'Add a photo'],
] as const;

function renderApp(context: TestContext) {
  return render(
    <AppProvider context={context}>
      <NavigationContainer>
        <UiProviders>
          <RootNavigator />
        </UiProviders>
      </NavigationContainer>
    </AppProvider>,
  );
}

test.each(CASES)('a tap on a %s reminder opens its screen', async (target, buttonName) => {
  const context = await createTestContext();
  await renderApp(context);

  await act(() => context.services.reminders.emitTap(target));

  expect(await screen.findByRole('button', { name: buttonName })).toBeOnTheScreen();
});

test.each(CASES)(
  'a %s reminder that launches the app opens its screen',
  async (target, buttonName) => {
    const context = await createTestContext();
    jest.spyOn(context.services.reminders, 'subscribeToTaps').mockImplementationOnce((listener) => {
      listener(target);
      return jest.fn();
    });

    await renderApp(context);

    expect(await screen.findByRole('button', { name: buttonName })).toBeOnTheScreen();
  },
);
