import { StyleSheet, View } from 'react-native';

import { hasErrorCode, NetworkError } from '@/api/errors';
import { LabelPhoto } from '@/components/labels/LabelPhoto';
import { ScanLine } from '@/components/labels/ScanLine';
import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { getErrorMessage } from '@/copy/errors';
import { labelScanCopy as copy } from '@/copy/labelScan';
import { useScanQueue } from '@/store/labelScans';
import type { QueuedLabelScan } from '@/store/labelScanSchema';
import { radii } from '@/theme/layout';

import { LabelScanLayout } from './LabelScanLayout';

const PHOTO_HEIGHT = 260;
const NAME_SKELETON_WIDTHS = [56, 120, 76, 104, 64, 132, 88, 70];

export function QueuedScan({ scan, editAction }: { scan: QueuedLabelScan; editAction: Action }) {
  const { error, retryScan } = useScanQueue(scan);

  if (error) {
    return (
      <LabelScanLayout scanId={scan.id}>
        <ErrorState
          {...describeDelay(error, copy.savedMessages[scan.status])}
          onRetry={retryScan}
          secondaryAction={editAction}
        />
      </LabelScanLayout>
    );
  }

  if (scan.status === 'textQueued') {
    return (
      <LabelScanLayout scanId={scan.id}>
        <SkeletonGroup>
          <Skeleton width="35%" />
          <Skeleton width="60%" height={32} />
          <Skeleton height={320} radius={radii.card} />
          <Skeleton height={220} radius={radii.card} />
        </SkeletonGroup>
      </LabelScanLayout>
    );
  }

  return (
    <LabelScanLayout scanId={scan.id} {...copy.reading}>
      <View>
        <LabelPhoto photoId={scan.photoId} style={styles.photo} />
        <ScanLine parentHeight={PHOTO_HEIGHT} />
      </View>
      <Card>
        <SkeletonGroup style={styles.names}>
          {NAME_SKELETON_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={25} />
          ))}
        </SkeletonGroup>
      </Card>
      <Button {...editAction} variant="link" />
    </LabelScanLayout>
  );
}

function describeDelay(error: unknown, savedMessage: string) {
  if (error instanceof NetworkError) {
    return { offline: true, title: copy.offlineTitle, message: savedMessage };
  }
  if (hasErrorCode(error, 'ocr-busy')) return { title: copy.busyTitle, message: savedMessage };
  return { title: copy.delayedTitle, message: `${getErrorMessage(error)} ${savedMessage}` };
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: PHOTO_HEIGHT, borderRadius: radii.card },
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
