import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';

import { TabBar } from '@/navigation/TabBar';

const Tab = createBottomTabNavigator();

function EmptyScreen() {
  return null;
}

function renderTabs() {
  return render(
    <NavigationContainer>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="HomeTab" component={EmptyScreen} />
        <Tab.Screen
          name="ScanTab"
          component={EmptyScreen}
          listeners={{ tabPress: (event) => event.preventDefault() }}
        />
        <Tab.Screen name="MeTab" component={EmptyScreen} />
      </Tab.Navigator>
    </NavigationContainer>,
  );
}

test('selects the pressed tab', async () => {
  await renderTabs();

  await userEvent.press(screen.getByRole('tab', { name: 'Me' }));

  expect(screen.getByRole('tab', { name: 'Me' })).toBeSelected();
});

test('keeps the current tab when a listener prevents tabPress', async () => {
  await renderTabs();

  await userEvent.press(screen.getByRole('tab', { name: 'Scan' }));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
