import { useNavigation } from '@react-navigation/native';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';

import { useStores } from '@/AppProvider';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { meCopy as copy } from '@/copy/me';
import { syncStatusCopy } from '@/copy/syncStatus';
import { useSettings } from '@/store/settings';

export function SettingsSection() {
  const { navigate } = useNavigation();
  const syncSummary = useSyncSummary();
  return (
    <ListSection title={copy.settingsTitle}>
      <ListRow {...copy.units} icon={RulerIcon} trailing={<LengthUnitControl />} />
      <ListRow {...copy.reminders} icon={BellIcon} onPress={() => navigate('Reminders')} />
      <ListRow
        title={syncStatusCopy.title}
        subtitle={syncSummary.message}
        icon={ArrowsClockwiseIcon}
        onPress={() => navigate('SyncStatus')}
      />
    </ListSection>
  );
}

function LengthUnitControl() {
  const { updateSettings } = useStores().settings;
  const settings = useSettings();
  const showError = useErrorToast();

  return (
    <SegmentedControl
      aria-label={copy.units.title}
      options={copy.unitOptions}
      value={settings.lengthUnit}
      onChange={(lengthUnit) => updateSettings({ lengthUnit }).catch(showError)}
    />
  );
}
