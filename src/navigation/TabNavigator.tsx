import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useMemberAction } from '@/components/account/useMemberAction';
import { FavoritesScreen } from '@/screens/favorites/FavoritesScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MeScreen } from '@/screens/me/MeScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { RoutineScreen } from '@/screens/routine/RoutineScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';

import type { RootScreenProps, TabParamList, TabStackParamList } from './routes';
import { TabBar } from './TabBar';
import { useReminderTaps } from './useReminderTaps';

const Tab = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<TabStackParamList>();

export function TabNavigator({ navigation }: RootScreenProps<'Tabs'>) {
  useReminderTaps();
  const openScan = useMemberAction('scan', () => navigation.navigate('Scan'));

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="HomeTab">{() => <TabStack initialRouteName="Home" />}</Tab.Screen>
      <Tab.Screen name="SearchTab" component={SearchScreen} />
      <Tab.Screen
        name="ScanTab"
        listeners={{
          // The viewfinder covers the tabs, so this tab has no screen of its own.
          tabPress(event) {
            event.preventDefault();
            openScan();
          },
        }}
      >
        {() => null}
      </Tab.Screen>
      <Tab.Screen name="RoutineTab" component={RoutineScreen} />
      <Tab.Screen name="MeTab">{() => <TabStack initialRouteName="Me" />}</Tab.Screen>
    </Tab.Navigator>
  );
}

function TabStack({ initialRouteName }: { initialRouteName: 'Home' | 'Me' }) {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Me" component={MeScreen} />
      <Stack.Screen name="Favorites" component={FavoritesScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
    </Stack.Navigator>
  );
}
