import { useNavigation } from '@react-navigation/native';
import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut';
import { HandPalmIcon } from 'phosphor-react-native/src/icons/HandPalm';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { StyleSheet } from 'react-native';

import { LabelPhoto } from '@/components/labels/LabelPhoto';
import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { photoOutcomeCopy } from '@/copy/labels';
import { labelScanCopy } from '@/copy/labelScan';
import type { LabelScanWithStatus } from '@/store/labelScanSchema';
import { radii } from '@/theme/layout';

interface RetakeAdviceProps {
  scan: LabelScanWithStatus<'unreadable'>;
  retakeAction: Action;
  editAction: Action;
}

export function RetakeAdvice({ scan, retakeAction, editAction }: RetakeAdviceProps) {
  const { goBack } = useNavigation();
  const { title, message } = photoOutcomeCopy[scan.outcome];
  const { framing, focus, light } = labelScanCopy.tips;
  useAnnouncement(title);

  return (
    <Screen
      onBack={goBack}
      title={title}
      subtitle={message}
      footer={
        <>
          <Button {...retakeAction} />
          <Button {...editAction} variant="link" />
        </>
      }
    >
      <LabelPhoto photoId={scan.photoId} style={styles.photo} />
      <ListCard>
        <ListRow icon={CornersOutIcon} {...framing} />
        <ListRow icon={HandPalmIcon} {...focus} />
        <ListRow icon={SunIcon} {...light} />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, width: '100%', height: 96, borderRadius: radii.card },
});
