import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AboutScreen } from '@/screens/about/AboutScreen';
import { BlockedMembersScreen } from '@/screens/blockedMembers/BlockedMembersScreen';
import { ChangePasswordScreen } from '@/screens/changePassword/ChangePasswordScreen';
import { CompareScreen } from '@/screens/compare/CompareScreen';
import { DeleteAccountScreen } from '@/screens/deleteAccount/DeleteAccountScreen';
import { EditorDictionaryScreen } from '@/screens/editorDictionary/EditorDictionaryScreen';
import { EditorQueueScreen } from '@/screens/editorQueue/EditorQueueScreen';
import { EditorSubmissionScreen } from '@/screens/editorSubmission/EditorSubmissionScreen';
import { EditorSubmissionEditScreen } from '@/screens/editorSubmissionEdit/EditorSubmissionEditScreen';
import { HairProfileScreen } from '@/screens/hairProfile/HairProfileScreen';
import { HairProfileEditScreen } from '@/screens/hairProfileEdit/HairProfileEditScreen';
import { HowScoresWorkScreen } from '@/screens/howScoresWork/HowScoresWorkScreen';
import { IngredientFormScreen } from '@/screens/ingredientForm/IngredientFormScreen';
import { LabelCorrectionScreen } from '@/screens/labelCorrection/LabelCorrectionScreen';
import { LabelEntryScreen } from '@/screens/labelEntry/LabelEntryScreen';
import { LabelScanScreen } from '@/screens/labelScan/LabelScanScreen';
import { MyReviewsScreen } from '@/screens/myReviews/MyReviewsScreen';
import { MySubmissionsScreen } from '@/screens/mySubmissions/MySubmissionsScreen';
import { NewRoutineScreen } from '@/screens/newRoutine/NewRoutineScreen';
import { PhotoViewerScreen } from '@/screens/photoViewer/PhotoViewerScreen';
import { ProductScreen } from '@/screens/product/ProductScreen';
import { ProfileSetupScreen } from '@/screens/profileSetup/ProfileSetupScreen';
import { ProgressComparisonScreen } from '@/screens/progressComparison/ProgressComparisonScreen';
import { ProgressEntryScreen } from '@/screens/progressEntry/ProgressEntryScreen';
import { ProgressEntryFormScreen } from '@/screens/progressEntryForm/ProgressEntryFormScreen';
import { RecommendationsScreen } from '@/screens/recommendations/RecommendationsScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { ResetPasswordScreen } from '@/screens/resetPassword/ResetPasswordScreen';
import { ReviewFormScreen } from '@/screens/reviewForm/ReviewFormScreen';
import { ReviewsScreen } from '@/screens/reviews/ReviewsScreen';
import { RoutineStepScreen } from '@/screens/routineStep/RoutineStepScreen';
import { ScanScreen } from '@/screens/scan/ScanScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { SignUpScreen } from '@/screens/signUp/SignUpScreen';
import { SubmitProductScreen } from '@/screens/submitProduct/SubmitProductScreen';
import { SyncStatusScreen } from '@/screens/syncStatus/SyncStatusScreen';
import { WashScheduleScreen } from '@/screens/washSchedule/WashScheduleScreen';
import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';
import { useAuth } from '@/store/auth';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A native modal presentation would cover sheets and toasts on iOS.
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' } as const;
// The viewer uses swipes to page and to close.
const PHOTO_VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

/** A route leaves the stack when its group does, so sign-in and sign-out need no navigation call. */
export function RootNavigator() {
  const { status, user } = useAuth();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {status === 'signedOut' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {status !== 'signedOut' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Product" component={ProductScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="Reviews" component={ReviewsScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={PHOTO_VIEWER_OPTIONS}
          />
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
          <Stack.Screen name="Scan" component={ScanScreen} options={SLIDE_UP_OPTIONS} />
          <Stack.Screen name="LabelEntry" component={LabelEntryScreen} />
          <Stack.Screen name="LabelScan" component={LabelScanScreen} />
          <Stack.Screen name="ProgressEntry" component={ProgressEntryScreen} />
          <Stack.Screen
            name="ProgressEntryForm"
            component={ProgressEntryFormScreen}
            options={SLIDE_UP_OPTIONS}
          />
          <Stack.Screen name="ProgressComparison" component={ProgressComparisonScreen} />
          <Stack.Screen name="NewRoutine" component={NewRoutineScreen} options={SLIDE_UP_OPTIONS} />
          <Stack.Screen
            name="RoutineStep"
            component={RoutineStepScreen}
            options={SLIDE_UP_OPTIONS}
          />
          <Stack.Screen name="WashSchedule" component={WashScheduleScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="ReviewForm" component={ReviewFormScreen} options={SLIDE_UP_OPTIONS} />
          <Stack.Screen name="MyReviews" component={MyReviewsScreen} />
          <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
          <Stack.Screen
            name="SubmitProduct"
            component={SubmitProductScreen}
            options={SLIDE_UP_OPTIONS}
          />
          <Stack.Screen
            name="LabelCorrection"
            component={LabelCorrectionScreen}
            options={SLIDE_UP_OPTIONS}
          />
          <Stack.Screen name="MySubmissions" component={MySubmissionsScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
      {user?.isEditor && (
        <Stack.Group>
          <Stack.Screen name="EditorQueue" component={EditorQueueScreen} />
          <Stack.Screen name="EditorSubmission" component={EditorSubmissionScreen} />
          <Stack.Screen
            name="EditorSubmissionEdit"
            component={EditorSubmissionEditScreen}
            options={SLIDE_UP_OPTIONS}
          />
          <Stack.Screen name="EditorDictionary" component={EditorDictionaryScreen} />
          <Stack.Screen
            name="IngredientForm"
            component={IngredientFormScreen}
            options={SLIDE_UP_OPTIONS}
          />
        </Stack.Group>
      )}
      <Stack.Screen name="About" component={AboutScreen} navigationKey={status} />
    </Stack.Navigator>
  );
}
