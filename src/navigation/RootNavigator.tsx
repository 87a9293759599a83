import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AboutScreen } from '@/screens/about/AboutScreen';
import { ChangePasswordScreen } from '@/screens/changePassword/ChangePasswordScreen';
import { CompareScreen } from '@/screens/compare/CompareScreen';
import { DeleteAccountScreen } from '@/screens/deleteAccount/DeleteAccountScreen';
import { HairProfileScreen } from '@/screens/hairProfile/HairProfileScreen';
import { HairProfileEditScreen } from '@/screens/hairProfileEdit/HairProfileEditScreen';
import { HowScoresWorkScreen } from '@/screens/howScoresWork/HowScoresWorkScreen';
import { LabelEntryScreen } from '@/screens/labelEntry/LabelEntryScreen';
import { LabelScanScreen } from '@/screens/labelScan/LabelScanScreen';
import { ProductScreen } from '@/screens/product/ProductScreen';
import { ProfileSetupScreen } from '@/screens/profileSetup/ProfileSetupScreen';
import { RecommendationsScreen } from '@/screens/recommendations/RecommendationsScreen';
import { ResetPasswordScreen } from '@/screens/resetPassword/ResetPasswordScreen';
import { ScanScreen } from '@/screens/scan/ScanScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { SignUpScreen } from '@/screens/signUp/SignUpScreen';
import { SyncStatusScreen } from '@/screens/syncStatus/SyncStatusScreen';
import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';
import { useAuth } from '@/store/auth';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A route leaves the stack when its group does, so sign-in and sign-out need no navigation call. */
export function RootNavigator() {
  const { status } = useAuth();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {status === 'signedOut' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {status !== 'signedOut' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Product" component={ProductScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="HowScoresWork" component={HowScoresWorkScreen} />
        </Stack.Group>
      )}
      {status !== 'member' && (
        <Stack.Group navigationKey={status}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Group>
      )}
      {status === 'member' && (
        <Stack.Group>
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          <Stack.Screen name="HairProfile" component={HairProfileScreen} />
          <Stack.Screen name="HairProfileEdit" component={HairProfileEditScreen} />
          <Stack.Screen name="Recommendations" component={RecommendationsScreen} />
          <Stack.Screen
            name="Scan"
            component={ScanScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="LabelEntry" component={LabelEntryScreen} />
          <Stack.Screen name="LabelScan" component={LabelScanScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="About" component={AboutScreen} navigationKey={status} />
    </Stack.Navigator>
  );
}
