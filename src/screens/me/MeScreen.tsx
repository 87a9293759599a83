import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';

import { SyncNotice } from '@/components/sync/SyncNotice';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { deleteAccountCopy } from '@/copy/accountData';
import { meCopy } from '@/copy/me';
import type { TabStackScreenProps } from '@/navigation/routes';
import { useAuth } from '@/store/auth';

import { AccountSection } from './AccountSection';
import { GuestOverview } from './GuestOverview';
import { AboutSection, CommunitySection, EditorSection } from './LinkSections';
import { ProfileLink } from './ProfileLink';
import { SettingsSection } from './SettingsSection';
import { ShortcutTiles } from './ShortcutTiles';
import { SignOutButton } from './SignOutButton';

export function MeScreen({ navigation }: TabStackScreenProps<'Me'>) {
  const { user } = useAuth();
  const refreshControl = useSyncRefreshControl();
  if (!user) return <GuestOverview />;

  return (
    <Screen overline={meCopy.overline} title={user.displayName} refreshControl={refreshControl}>
      <SyncNotice />
      <ProfileLink />
      <ShortcutTiles
        onOpenFavorites={() => navigation.navigate('Favorites')}
        onOpenProgress={() => navigation.navigate('Progress')}
      />
      {user.isEditor && <EditorSection />}
      <CommunitySection />
      <SettingsSection />
      <AccountSection user={user} />
      <AboutSection />
      <SignOutButton />
      <Button
        label={deleteAccountCopy.submit}
        variant="destructiveLink"
        icon={TrashIcon}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
