import { useNavigation } from '@react-navigation/native';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { meCopy as copy } from '@/copy/me';

export function EditorSection() {
  const { navigate } = useNavigation();
  return (
    <ListSection title={copy.editorTitle}>
      <ListRow {...copy.editorQueue} icon={TrayIcon} onPress={() => navigate('EditorQueue')} />
      <ListRow
        {...copy.editorDictionary}
        icon={BookOpenTextIcon}
        onPress={() => navigate('EditorDictionary')}
      />
    </ListSection>
  );
}

export function CommunitySection() {
  const { navigate } = useNavigation();
  return (
    <ListSection title={copy.communityTitle}>
      <ListRow title={copy.myReviews} icon={StarIcon} onPress={() => navigate('MyReviews')} />
      <ListRow
        title={copy.mySubmissions}
        icon={PackageIcon}
        onPress={() => navigate('MySubmissions')}
      />
      <ListRow
        title={copy.blockedMembers}
        icon={UserMinusIcon}
        onPress={() => navigate('BlockedMembers')}
      />
    </ListSection>
  );
}

export function AboutSection() {
  const { navigate } = useNavigation();
  return (
    <ListSection title={copy.aboutTitle}>
      <ListRow
        title={copy.howScoresWork}
        icon={GaugeIcon}
        onPress={() => navigate('HowScoresWork')}
      />
      <ListRow title={copy.independence} icon={ShieldCheckIcon} onPress={() => navigate('About')} />
    </ListSection>
  );
}
