import { LabelScanForm } from '@/components/labels/LabelScanForm';
import type { RootScreenProps } from '@/navigation/routes';

export function LabelEntryScreen({ navigation, route }: RootScreenProps<'LabelEntry'>) {
  const target = route.params;

  function showScan(scanId: string) {
    if (target.scanId) navigation.popTo('LabelScan', { scanId });
    else navigation.replace('LabelScan', { scanId });
  }

  return <LabelScanForm target={target} onSaved={showScan} />;
}
