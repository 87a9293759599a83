import { useNavigation } from '@react-navigation/native';

import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { getScanKey, RecentScanRow } from '@/components/scans/RecentScanRow';
import { ListSection } from '@/components/ui/ListSection';
import { recentScansCopy } from '@/copy/scan';
import { isLabelScan, useRecentScans, type RecentScan } from '@/store/recentScans';

const ROW_COUNT = 3;

/** The latest scans, so that one made offline can be read later without opening the camera. */
export function RecentScansSection() {
  const { navigate } = useNavigation();
  const openProduct = useOpenProduct();
  const scans = useRecentScans().slice(0, ROW_COUNT);
  if (scans.length === 0) return null;

  function openScan(scan: RecentScan) {
    if (isLabelScan(scan)) navigate('LabelScan', { scanId: scan.id });
    else if (scan.status === 'found') openProduct(scan.product.id);
    else navigate('Scan', { mode: 'ingredients', barcode: scan.barcode });
  }

  return (
    <ListSection title={recentScansCopy.title}>
      {scans.map((scan) => (
        <RecentScanRow
          key={getScanKey(scan)}
          scan={scan}
          onPress={scan.status === 'queued' ? undefined : () => openScan(scan)}
        />
      ))}
    </ListSection>
  );
}
