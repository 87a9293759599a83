import { LoadingState } from '@/components/loading/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { labelCorrectionCopy as copy } from '@/copy/submissions';
import type { RootScreenProps } from '@/navigation/routes';
import { useProduct } from '@/store/products';

import { CorrectionForm } from './CorrectionForm';

export function LabelCorrectionScreen({ navigation, route }: RootScreenProps<'LabelCorrection'>) {
  const { productId, ...scannedValues } = route.params;
  const { product, error, refetch } = useProduct(productId);

  if (product) {
    return (
      <CorrectionForm product={product} scannedValues={scannedValues} onClose={navigation.goBack} />
    );
  }
  return (
    <Screen headerLabel={copy.headerLabel} onClose={navigation.goBack}>
      <LoadingState error={error} onRetry={refetch} />
    </Screen>
  );
}
