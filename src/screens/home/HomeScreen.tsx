import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';

import { ProfilePrompt } from '@/components/account/ProfilePrompt';
import { SyncNotice } from '@/components/account/SyncNotice';
import { useSyncRefreshControl } from '@/components/account/useSyncRefreshControl';
import { CompareIndicator } from '@/components/compare/CompareIndicator';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { formatDate } from '@/copy/dates';
import { favoritesCopy } from '@/copy/favorites';
import { getGreeting, homeCopy as copy } from '@/copy/home';
import type { TabStackScreenProps } from '@/navigation/routes';
import { useAuth } from '@/store/auth';
import { useScoringModel } from '@/store/scores';
import { useIsOnline } from '@/store/syncStatus';
import { useToday } from '@/store/today';

import { CatalogSection } from './CatalogSection';
import { FirstScanCard } from './FirstScanCard';
import { HowItWorksSection } from './HowItWorksSection';
import { RecommendationsSection } from './RecommendationsSection';

export function HomeScreen({ navigation }: TabStackScreenProps<'Home'>) {
  const { user } = useAuth();
  const profile = useScoringModel()?.profile;
  const isOnline = useIsOnline();
  const today = useToday();
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen
      {...(user ? getGreeting(user.displayName) : copy.guestTitle)}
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
      {isOnline ? <SyncNotice /> : <Notice variant="offline" message={copy.offline} />}
      <ProfilePrompt />
      {profile ? <RecommendationsSection curlPattern={profile.curlPattern} /> : <CatalogSection />}
      <FirstScanCard />
      {!profile && <HowItWorksSection />}
    </Screen>
  );
}
