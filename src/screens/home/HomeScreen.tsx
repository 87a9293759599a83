import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';

import { CompareIndicator } from '@/components/compare/CompareIndicator';
import { ProfilePrompt } from '@/components/profile/ProfilePrompt';
import { LatestProgressSection } from '@/components/progress/LatestProgressSection';
import { TodayCard } from '@/components/routine/TodayCard';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { formatDate } from '@/copy/dates';
import { favoritesCopy } from '@/copy/favorites';
import { getHomeTitle } from '@/copy/home';
import type { TabStackScreenProps } from '@/navigation/routes';
import { useAuth } from '@/store/auth';
import { useProfile } from '@/store/profile';
import { useIsWashDay } from '@/store/routines';
import { useToday } from '@/store/today';

import { CatalogSection } from './CatalogSection';
import { FirstScanCard } from './FirstScanCard';
import { HowItWorksSection } from './HowItWorksSection';
import { RecentScansSection } from './RecentScansSection';
import { RecommendationsSection } from './RecommendationsSection';

export function HomeScreen({ navigation }: TabStackScreenProps<'Home'>) {
  const { user } = useAuth();
  const today = useToday();
  const isWashDay = useIsWashDay();
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen
      {...getHomeTitle(user, isWashDay)}
      overline={formatDate(today, today, 'longWeekday')}
      refreshControl={refreshControl}
      titleAccessory={
        <>
          <CompareIndicator />
          <IconButton
            icon={HeartIcon}
            aria-label={favoritesCopy.title}
            onPress={() => navigation.navigate('Favorites')}
          />
        </>
      }
    >
      {user ? (
        <MemberSections onOpenProgress={() => navigation.navigate('Progress')} />
      ) : (
        <GuestSections />
      )}
    </Screen>
  );
}

function MemberSections({ onOpenProgress }: { onOpenProgress: () => void }) {
  const isProfileMissing = useProfile().status === 'missing';

  return (
    <>
      <SyncNotice />
      <ProfilePrompt />
      {isProfileMissing && <CatalogSection />}
      <TodayCard />
      <RecommendationsSection />
      <FirstScanCard />
      <RecentScansSection />
      <LatestProgressSection onOpenTimeline={onOpenProgress} />
    </>
  );
}

function GuestSections() {
  return (
    <>
      <FirstScanCard />
      <CatalogSection />
      <ProfilePrompt />
      <HowItWorksSection />
    </>
  );
}
