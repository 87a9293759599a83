import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';

const Stack = createNativeStackNavigator();

function FormScreen({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const { unsavedChangesSheet, allowLeaving } = useUnsavedChangesGuard(isDirty);

  function saveForm() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen title="New entry" onBack={navigation.goBack}>
      <Button label="Save" onPress={saveForm} />
      {unsavedChangesSheet}
    </Screen>
  );
}

function renderForm({ isDirty }: { isDirty: boolean }) {
  return render(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">{() => <FormScreen isDirty={isDirty} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('leaves an unchanged form without asking', async () => {
  await renderForm({ isDirty: false });

  await pressButton('Back');

  expect(screen.queryByText('New entry')).not.toBeOnTheScreen();
});

test('stays on a changed form after "Keep editing"', async () => {
  await renderForm({ isDirty: true });

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('New entry')).toBeOnTheScreen();
});

test('leaves a changed form after "Discard changes"', async () => {
  await renderForm({ isDirty: true });

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(screen.queryByText('New entry')).not.toBeOnTheScreen();
});

test('leaves a changed form without asking after allowLeaving', async () => {
  await renderForm({ isDirty: true });

  await pressButton('Save');

  expect(screen.queryByText('New entry')).not.toBeOnTheScreen();
});
