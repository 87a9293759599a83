import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { AppProvider, useStores } from '@/AppProvider';
import { Button } from '@/components/ui/Button';
import { UiProviders } from '@/components/ui/UiProviders';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';
import { useAuth } from '@/store/auth';
import { createTestContext, type TestContextOptions } from '@test/createTestContext';
import { createUser } from '@test/factories/users';
import { createErrorResponse, TEST_PASSWORD } from '@test/fakeApi';
import { pressButton } from '@test/userActions';

import { SignInFlow } from './SignInFlow';
import { useMemberAction } from './useMemberAction';

const Stack = createNativeStackNavigator<RootStackParamList>();

function SaveButton({ onSave }: { onSave: jest.Mock }) {
  const stores = useStores();
  const saveProduct = useMemberAction('favorite', (productId: string) => onSave(productId, stores));
  return <Button label="Save" onPress={() => saveProduct('product-1')} />;
}

function FakeScreen({ navigation, route }: RootScreenProps<'SignIn' | 'ProfileSetup'>) {
  return <Button label={`Leave ${route.name}`} onPress={navigation.goBack} />;
}

function TestNavigator({ onSave }: { onSave: jest.Mock }) {
  const isMember = useAuth().status === 'member';
  return (
    <Stack.Navigator>
      <Stack.Screen name="Tabs">{() => <SaveButton onSave={onSave} />}</Stack.Screen>
      <Stack.Screen name={isMember ? 'ProfileSetup' : 'SignIn'} component={FakeScreen} />
    </Stack.Navigator>
  );
}

async function renderFlow(options: TestContextOptions = {}) {
  const user = createUser();
  const context = await createTestContext({ status: 'guest', user, ...options });
  const onSave = jest.fn();
  await render(
    <AppProvider context={context}>
      <NavigationContainer>
        <UiProviders>
          <TestNavigator onSave={onSave} />
          <SignInFlow />
        </UiProviders>
      </NavigationContainer>
    </AppProvider>,
  );
  const signIn = () =>
    act(async () => {
      await context.auth.signIn({ email: user.email, password: TEST_PASSWORD });
      await context.synchronizeData();
    });
  return { context, onSave, signIn };
}

async function openSignInFromAction() {
  await pressButton('Save');
  await pressButton('Sign in');
}

test('runs a member’s action at once', async () => {
  const { onSave } = await renderFlow({ status: 'member' });

  await pressButton('Save');

  expect(onSave).toHaveBeenCalledTimes(1);
});

test('shows a guest the prompt instead of running the action', async () => {
  const { onSave } = await renderFlow();

  await pressButton('Save');

  expect(screen.getByText('Sign in to save favorites')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

test('runs the action once after sign-in, with the member’s stores', async () => {
  const { context, onSave, signIn } = await renderFlow();
  await openSignInFromAction();

  await signIn();

  expect(onSave.mock.calls).toEqual([['product-1', context.getStores()]]);
});

test('defers the action until a new member leaves profile setup', async () => {
  const { onSave, signIn } = await renderFlow({ profile: null });
  await openSignInFromAction();
  await signIn();
  expect(onSave).not.toHaveBeenCalled();

  await pressButton('Leave ProfileSetup');

  await waitFor(() => expect(onSave).toHaveBeenCalledTimes(1));
});

test('drops the action when the guest leaves the sign-in form', async () => {
  const { onSave, signIn } = await renderFlow();
  await openSignInFromAction();

  await pressButton('Leave SignIn');
  await signIn();

  expect(onSave).not.toHaveBeenCalled();
});

test('does not open profile setup when the profile fails to load', async () => {
  const routes = { 'GET /me/profile': () => createErrorResponse(503, 'service-unavailable') };
  const { signIn } = await renderFlow({ routes });

  await signIn();

  expect(screen.queryByText('Leave ProfileSetup')).not.toBeOnTheScreen();
});

test('does not open profile setup for a restored session', async () => {
  await renderFlow({ status: 'member', profile: null });

  expect(screen.queryByText('Leave ProfileSetup')).not.toBeOnTheScreen();
});
