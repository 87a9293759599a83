import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { AppProvider } from '@/AppProvider';
import { SignInFlow } from '@/components/account/SignInFlow';
import { UiProviders } from '@/components/ui/UiProviders';

import type { TestContext } from './createTestContext';

// The default scheduler is a timer, which delivers query results after `act` has returned.
notifyManager.setScheduler(queueMicrotask);

const Stack = createNativeStackNavigator();

/**
 * Renders `Screen` as the only route of a stack, inside the app's providers. The returned mocks
 * record its attempts to leave: `onNavigate(routeName, params)` and `onGoBack()`.
 */
export async function renderScreen<TProps>(
  Screen: ComponentType<TProps>,
  context: TestContext,
  params?: object,
) {
  const onNavigate = jest.fn();
  const onGoBack = jest.fn();

  function recordAction({ payload }: NavigationAction) {
    const target: { name?: string; params?: object } = payload ?? {};
    if (target.name) onNavigate(target.name, target.params);
    else onGoBack();
  }

  await render(
    <AppProvider context={context}>
      <NavigationContainer onUnhandledAction={recordAction}>
        <UiProviders>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test" component={Screen as ComponentType} initialParams={params} />
          </Stack.Navigator>
          <SignInFlow />
        </UiProviders>
      </NavigationContainer>
    </AppProvider>,
  );
  return { onNavigate, onGoBack };
}

/** Like `renderScreen`, for a component that takes its own props. */
export function renderWithApp(element: ReactElement, context: TestContext) {
  return renderScreen(() => element, context);
}
