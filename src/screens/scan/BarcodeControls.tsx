import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';

import { getScanKey, RecentScanRow, THUMBNAIL_SIZE } from '@/components/scans/RecentScanRow';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsShort } from '@/components/ui/useIsShort';
import { formatBarcode } from '@/copy/barcode';
import { commonCopy } from '@/copy/common';
import { recentScansCopy, scanCopy as copy } from '@/copy/scan';
import { useRecentScans, type RecentScan } from '@/store/recentScans';

import { PanelHeading } from './PanelHeading';

interface BarcodeControlsProps {
  /** Without a camera, CameraAccessPrompt replaces the recent scans. */
  hasCamera: boolean;
  pendingBarcode: string | null;
  onCancelLookup: () => void;
  onEnterBarcode: () => void;
  onShowAllScans: () => void;
  onOpenScan: (scan: RecentScan) => void;
}

export function BarcodeControls({
  hasCamera,
  pendingBarcode,
  onCancelLookup,
  onEnterBarcode,
  onShowAllScans,
  onOpenScan,
}: BarcodeControlsProps) {
  const scans = useRecentScans();
  // In a short window a second row would crowd the viewfinder.
  const rowCount = useIsShort() ? 1 : 2;
  const pendingRow = pendingBarcode !== null && (
    <PendingLookupRow barcode={pendingBarcode} onCancel={onCancelLookup} />
  );
  const manualEntryButton = (
    <Button
      variant="secondary"
      icon={KeyboardIcon}
      label={copy.enterBarcode}
      onPress={onEnterBarcode}
    />
  );

  if (!hasCamera || scans.length === 0) {
    return (
      <>
        {pendingRow || (hasCamera && <PanelHeading {...copy.firstScan} />)}
        {manualEntryButton}
        {scans.length > 0 && (
          <Button variant="link" label={recentScansCopy.title} onPress={onShowAllScans} />
        )}
      </>
    );
  }

  return (
    <>
      <SectionHeader
        variant="overline"
        title={recentScansCopy.title}
        action={{ label: commonCopy.seeAll, onPress: onShowAllScans }}
      />
      <DividedList>
        {pendingRow}
        {scans.slice(0, rowCount - (pendingRow ? 1 : 0)).map((scan) => (
          <RecentScanRow key={getScanKey(scan)} scan={scan} onPress={() => onOpenScan(scan)} />
        ))}
      </DividedList>
      {manualEntryButton}
    </>
  );
}

function PendingLookupRow({ barcode, onCancel }: { barcode: string; onCancel: () => void }) {
  useAnnouncement(copy.lookingUp);
  return (
    <ListRow
      title={copy.lookingUp}
      subtitle={formatBarcode(barcode)}
      leading={
        <SkeletonGroup>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={THUMBNAIL_SIZE / 4} />
        </SkeletonGroup>
      }
      trailing={<Button variant="link" label={commonCopy.cancel} onPress={onCancel} />}
    />
  );
}
