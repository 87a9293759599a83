import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';

import type { ScoringLabel } from '@/api/schema';
import { ProductImage } from '@/components/product/ProductImage';
import { ScoreBadge } from '@/components/product/ScoreBadge';
import { IconCircle } from '@/components/ui/IconCircle';
import { joinLabels } from '@/components/ui/joinLabels';
import { ListRow } from '@/components/ui/ListRow';
import { formatBarcode } from '@/copy/barcode';
import { describeScore, unscoredReasonLabels } from '@/copy/catalog';
import { labelPreviewCopy } from '@/copy/labels';
import { labelScanCopy } from '@/copy/labelScan';
import { recentScansCopy as copy } from '@/copy/scan';
import { calculateScore } from '@/domain/score/calculateScore';
import { isLabelScan, type RecentScan } from '@/store/recentScans';
import { useScoringModel } from '@/store/scores';

export const THUMBNAIL_SIZE = 46;

const STATUS_ICONS = {
  notFound: { icon: BarcodeIcon, tone: 'accent' },
  queued: { icon: ClockIcon, tone: 'grey' },
  photoQueued: { icon: ClockIcon, tone: 'grey' },
  textQueued: { icon: ClockIcon, tone: 'grey' },
  unreadable: { icon: ImageBrokenIcon, tone: 'amber' },
  failed: { icon: ImageBrokenIcon, tone: 'amber' },
  draft: { icon: PencilSimpleIcon, tone: 'green' },
  analyzed: { icon: ListBulletsIcon, tone: 'accent' },
} as const;

export function RecentScanRow({ scan, onPress }: { scan: RecentScan; onPress?: () => void }) {
  const model = useScoringModel();
  const label = getLabel(scan);
  const score = label && model && calculateScore(label, model);
  const title = getTitle(scan);
  const unscoredReason = label?.unscoredReason && unscoredReasonLabels[label.unscoredReason];
  const subtitle = [describeScan(scan), unscoredReason].filter(Boolean).join(' · ');

  return (
    <ListRow
      aria-label={joinLabels(title, subtitle, score?.matchLevel && describeScore(score))}
      title={title}
      maxTitleLineCount={2}
      subtitle={subtitle}
      leading={
        scan.status === 'found' ? (
          <ProductImage product={scan.product} size={THUMBNAIL_SIZE} />
        ) : (
          <IconCircle {...STATUS_ICONS[scan.status]} size={THUMBNAIL_SIZE} />
        )
      }
      trailing={score?.matchLevel ? <ScoreBadge compact score={score} /> : undefined}
      onPress={onPress}
    />
  );
}

export function getScanKey(scan: RecentScan): string {
  return isLabelScan(scan) ? scan.id : scan.barcode;
}

function getLabel(scan: RecentScan): ScoringLabel | null {
  if (scan.status === 'found') return scan.product.label;
  return scan.status === 'analyzed' ? scan.label : null;
}

function getTitle(scan: RecentScan): string {
  if (scan.status === 'found') return scan.product.name;
  if (isLabelScan(scan) && scan.productName) return scan.productName;
  return scan.barcode ? formatBarcode(scan.barcode) : labelScanCopy.untitled;
}

function describeScan(scan: RecentScan): string {
  if (scan.status === 'found') return scan.product.brand;
  if (scan.status !== 'analyzed') return copy.statuses[scan.status];
  const total = labelPreviewCopy.formatTotal(scan.label.ingredients.length);
  return scan.isPartial ? `${total} · ${copy.partlyRead}` : total;
}
