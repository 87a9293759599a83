import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ProductReference } from '@/api/schema';
import type { CalendarDate } from '@/domain/calendarDate';
import type { ProfileStep } from '@/domain/profile/steps';
import type { TemplateId } from '@/domain/routines/templates';
import type { ScanMode, ScanTarget } from '@/domain/scanTarget';

/** The screens that open inside the Home and Me tabs, under the tab bar. */
export type TabStackParamList = {
  Home: undefined;
  Me: undefined;
  Favorites: undefined;
  Progress: undefined;
};

export type TabParamList = {
  HomeTab: NavigatorScreenParams<TabStackParamList> | undefined;
  SearchTab: undefined;
  ScanTab: undefined;
  RoutineTab: { routineId?: string; date?: CalendarDate } | undefined;
  MeTab: NavigatorScreenParams<TabStackParamList> | undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Product: { productId: string };
  Compare: undefined;
  Reviews: { productId: string };
  PhotoViewer: { photoIds: string[]; initialIndex: number; isPublic?: boolean; title?: string };
  HowScoresWork: undefined;
  About: undefined;

  ProfileSetup: undefined;
  HairProfile: undefined;
  HairProfileEdit: { step: ProfileStep };
  Recommendations: undefined;
  Scan: (ScanTarget & { mode?: ScanMode }) | undefined;
  LabelEntry: ScanTarget;
  LabelScan: { scanId: string };
  ProgressEntry: { entryId: string };
  ProgressEntryForm: { entryId?: string; products?: ProductReference[] } | undefined;
  ProgressComparison: { beforePhotoId: string; afterPhotoId: string };
  NewRoutine: { templateId?: TemplateId; product?: ProductReference } | undefined;
  RoutineStep: { routineId: string; stepId?: string };
  WashSchedule: undefined;
  Reminders: undefined;
  ReviewForm: { productId: string };
  MyReviews: undefined;
  BlockedMembers: undefined;
  SubmitProduct:
    | {
        submissionId?: string;
        name?: string;
        barcode?: string;
        labelText?: string;
        panelPhotoId?: string;
      }
    | undefined;
  LabelCorrection: { productId: string; labelText?: string; panelPhotoId?: string };
  MySubmissions: undefined;
  SyncStatus: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;

  EditorQueue: undefined;
  EditorSubmission: { submissionId: string };
  EditorSubmissionEdit: { submissionId: string };
  EditorDictionary: undefined;
  IngredientForm: { ingredientId?: string; name?: string } | undefined;
};

export type RootScreenProps<TName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  TName
>;

export type TabStackScreenProps<TName extends keyof TabStackParamList> = CompositeScreenProps<
  NativeStackScreenProps<TabStackParamList, TName>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
