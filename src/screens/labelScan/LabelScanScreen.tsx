import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useEffect } from 'react';

import { useStores } from '@/AppProvider';
import { LabelScanForm } from '@/components/labels/LabelScanForm';
import { labelScanCopy as copy } from '@/copy/labelScan';
import type { RootScreenProps } from '@/navigation/routes';
import { ignoreStorageError } from '@/storage/namespace';
import { getScanTarget, useLabelScan } from '@/store/labelScans';

import { FailedScan } from './FailedScan';
import { LabelScanResult } from './LabelScanResult';
import { QueuedScan } from './QueuedScan';
import { RetakeAdvice } from './RetakeAdvice';

/** Shows one label scan in whichever status it has. */
export function LabelScanScreen({ navigation, route }: RootScreenProps<'LabelScan'>) {
  const { labelScans } = useStores();
  const scan = useLabelScan(route.params.scanId);

  // An unreadable photo stays in recent scans only until its advice has been seen.
  useEffect(() => {
    if (scan?.status !== 'unreadable') return;
    return navigation.addListener('beforeRemove', () => {
      labelScans.removeScan(scan.id).catch(ignoreStorageError);
    });
  }, [labelScans, navigation, scan]);

  // The scan is missing only while the screen closes after its deletion.
  if (!scan) return null;

  const target = getScanTarget(scan);
  const editText = () => navigation.navigate('LabelEntry', target);
  const editAction = { label: 'text' in scan ? copy.editList : copy.enterText, onPress: editText };
  const retakeAction = {
    label: copy.retakePhoto,
    icon: CameraIcon,
    onPress: () => navigation.popTo('Scan', { mode: 'ingredients', ...target }),
  };

  switch (scan.status) {
    case 'photoQueued':
    case 'textQueued':
      return <QueuedScan scan={scan} editAction={editAction} />;
    case 'unreadable':
      return <RetakeAdvice scan={scan} retakeAction={retakeAction} editAction={editAction} />;
    case 'failed':
      return <FailedScan scan={scan} retakeAction={retakeAction} editAction={editAction} />;
    case 'draft':
      return <LabelScanForm target={target} retakeAction={retakeAction} />;
    case 'analyzed':
      return <LabelScanResult scan={scan} onEdit={editText} />;
  }
}
