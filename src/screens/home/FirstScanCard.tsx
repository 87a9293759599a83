import { useNavigation } from '@react-navigation/native';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import { useMemberAction } from '@/components/account/useMemberAction';
import { Button } from '@/components/ui/Button';
import { PatternCard } from '@/components/ui/PatternCard';
import { homeCopy } from '@/copy/home';
import { useProfile } from '@/store/profile';
import { useRecentScans } from '@/store/recentScans';

const { action: actionLabel, ...cardCopy } = homeCopy.scanCard;

/** Invites a scan. Renders nothing once there is a scan or a favorite. */
export function FirstScanCard() {
  const { navigate } = useNavigation();
  const { profile } = useProfile();
  const favorites = useStore(useStores().favorites.state);
  const recentScans = useRecentScans();
  const openScan = useMemberAction('scan', () => navigate('Scan'));
  if (!favorites.isLoaded || favorites.records.length > 0 || recentScans.length > 0) return null;

  return (
    <PatternCard {...cardCopy} pattern={profile?.curlPattern ?? '3C'}>
      <Button
        compact
        variant="secondary"
        icon={BarcodeIcon}
        label={actionLabel}
        onPress={openScan}
      />
    </PatternCard>
  );
}
