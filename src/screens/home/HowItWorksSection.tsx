import { useNavigation } from '@react-navigation/native';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { SpiralIcon } from 'phosphor-react-native/src/icons/Spiral';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { homeCopy } from '@/copy/home';

const copy = homeCopy.howItWorks;

export function HowItWorksSection() {
  const { navigate } = useNavigation();
  return (
    <ListSection title={copy.title}>
      <ListRow {...copy.profile} icon={SpiralIcon} />
      <ListRow {...copy.scan} icon={BarcodeIcon} />
      <ListRow {...copy.score} icon={GaugeIcon} onPress={() => navigate('HowScoresWork')} />
    </ListSection>
  );
}
