import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';

import { useStores } from '@/AppProvider';
import { getScanKey, RecentScanRow } from '@/components/scans/RecentScanRow';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DividedList } from '@/components/ui/Divider';
import { Sheet } from '@/components/ui/Sheet';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { recentScansCopy as copy } from '@/copy/scan';
import { useRecentScans, type RecentScan } from '@/store/recentScans';

interface RecentScansSheetProps {
  visible: boolean;
  onOpenScan: (scan: RecentScan) => void;
  onClose: () => void;
}

export function RecentScansSheet({ visible, onOpenScan, onClose }: RecentScansSheetProps) {
  const { recentScans, labelScans } = useStores();
  const scans = useRecentScans();
  const showError = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearScans() {
    setIsConfirming(false);
    onClose();
    Promise.all([recentScans.clearScans(), labelScans.clearScans()]).catch(showError);
  }

  return (
    <>
      <Sheet visible={visible} title={copy.title} onClose={onClose}>
        <DividedList>
          {scans.map((scan) => (
            <RecentScanRow key={getScanKey(scan)} scan={scan} onPress={() => onOpenScan(scan)} />
          ))}
        </DividedList>
        <Button
          variant="destructiveLink"
          label={copy.clearing.action}
          onPress={() => setIsConfirming(true)}
        />
      </Sheet>
      <ConfirmSheet
        visible={isConfirming}
        destructive
        icon={TrashIcon}
        title={copy.clearing.title}
        message={copy.clearing.message}
        confirmLabel={copy.clearing.confirm}
        onConfirm={clearScans}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
