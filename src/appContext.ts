import { createApiClients } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import type { DeviceServices, Unsubscribe } from '@/services/types';
import { openNamespace } from '@/storage/namespace';
import { createActiveAccount } from '@/store/activeAccount';
import { createAuthStore } from '@/store/auth';
import { createCompareSetStore } from '@/store/compareSet';
import { createFavoritesStore } from '@/store/favorites';
import { createLabelScansStore } from '@/store/labelScans';
import { createOwnReviewsStore } from '@/store/ownReviews';
import { createProductsStore } from '@/store/products';
import { createProfileStore } from '@/store/profile';
import { createProgressStore } from '@/store/progress';
import { createRecentScansStore } from '@/store/recentScans';
import { createRecommendationsStore } from '@/store/recommendations';
import { createRemindersStore } from '@/store/reminders';
import { createReviewFeedbackStore } from '@/store/reviewFeedback';
import { createRoutinesStore } from '@/store/routines';
import { createScoresStore } from '@/store/scores';
import { createScoringRulesStore } from '@/store/scoringRules';
import { createSettingsStore } from '@/store/settings';
import { createSignInPromptStore } from '@/store/signInPrompt';
import { createSubmissionsStore } from '@/store/submissions';
import type { AccountScope } from '@/sync/accountScope';
import { createConnectivity } from '@/sync/connectivity';

/** Builds every feature's store for one account. */
function createStores(scope: AccountScope) {
  const profile = createProfileStore(scope);
  const products = createProductsStore(scope);
  const favorites = createFavoritesStore(scope);
  const routines = createRoutinesStore(scope);
  return {
    photos: scope.photoSync,
    unsentChanges: scope.unsentChanges,
    profile,
    products,
    scores: createScoresStore(profile, createScoringRulesStore(scope)),
    recentScans: createRecentScansStore(scope, products, favorites),
    settings: createSettingsStore(scope),
    labelScans: createLabelScansStore(scope),
    favorites,
    compareSet: createCompareSetStore(scope),
    recommendations: createRecommendationsStore(scope, favorites),
    routines,
    reminders: createRemindersStore(scope, routines),
    ownReviews: createOwnReviewsStore(scope),
    reviewFeedback: createReviewFeedbackStore(scope),
    progress: createProgressStore(scope),
    submissions: createSubmissionsStore(scope, products),
  };
}

export type Stores = ReturnType<typeof createStores>;

/** Builds the app's object graph. Nothing is read or requested until `start` is called. */
export function createAppContext(services: DeviceServices) {
  const connectivity = createConnectivity(services);
  const clients = createApiClients(services, connectivity.setIsOnline);
  const queryClient = createQueryClient();
  const sharedNamespace = openNamespace(services.keyValueStorage, 'shared');
  const dependencies = { ...clients, services, connectivity, queryClient, sharedNamespace };
  const activeAccount = createActiveAccount(dependencies, createStores);
  const auth = createAuthStore(dependencies, activeAccount);
  let unsubscribeFromTriggers: Unsubscribe | undefined;

  /** Sends what is queued and refreshes what is shown. Never rejects. */
  async function synchronizeData() {
    await Promise.all([
      auth.refreshUser(),
      activeAccount.state.getState().scope.synchronizeData(),
      queryClient.refetchQueries({ type: 'active', stale: true }),
    ]);
  }

  return {
    ...clients,
    services,
    connectivity,
    queryClient,
    auth,
    signInPrompt: createSignInPromptStore(),
    account: activeAccount.state,
    synchronizeData,

    async start() {
      unsubscribeFromTriggers = connectivity.subscribeToSyncTriggers(() => void synchronizeData());
      await auth.restoreSession();
      void auth.refreshUser();
    },

    stop() {
      unsubscribeFromTriggers?.();
      void auth.suspendSession();
    },
  };
}

export type AppContext = ReturnType<typeof createAppContext>;
