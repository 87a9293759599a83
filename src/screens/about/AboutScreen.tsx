import { BugIcon } from 'phosphor-react-native/src/icons/Bug';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';

import { useAppContext } from '@/AppProvider';
import { useContactSupport } from '@/components/account/useContactSupport';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { PatternCard } from '@/components/ui/PatternCard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { aboutCopy as copy, supportCopy } from '@/copy/about';
import type { RootScreenProps } from '@/navigation/routes';

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { supportEmail } = useAppContext().services;
  const contactSupport = useContactSupport();

  return (
    <Screen onBack={navigation.goBack} headerTitle={copy.headerTitle}>
      <PatternCard
        pattern="3C"
        title={copy.title}
        emphasis={copy.emphasis}
        message={copy.message}
      />
      <ListSection title={copy.independenceTitle}>
        <ListRow {...copy.formula} icon={ScalesIcon} />
        <ListRow {...copy.noSales} icon={HandHeartIcon} />
      </ListSection>
      <ListSection title={copy.privacyTitle}>
        <ListRow {...copy.privateData} icon={LockSimpleIcon} />
        <ListRow {...copy.publicData} icon={UsersThreeIcon} />
        <ListRow {...copy.submissions} icon={PackageIcon} />
        <ListRow {...copy.labelPhotos} icon={CameraIcon} />
        <ListRow {...copy.crashReports} icon={BugIcon} />
        <ListRow {...copy.ownership} icon={DownloadSimpleIcon} />
      </ListSection>
      <ListSection title={copy.contactTitle}>
        <ListRow
          icon={EnvelopeSimpleIcon}
          title={supportCopy.contact}
          subtitle={supportEmail}
          onPress={contactSupport}
        />
      </ListSection>
      <Text variant="caption" color="secondary" align="center">
        {copy.disclaimer}
      </Text>
    </Screen>
  );
}
