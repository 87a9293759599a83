import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';

import { useStores } from '@/AppProvider';
import { LabelAnalysisSections } from '@/components/analysis/LabelAnalysisSections';
import { LabelPhoto } from '@/components/labels/LabelPhoto';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { formatBarcode } from '@/copy/barcode';
import { photoOutcomeCopy } from '@/copy/labels';
import { labelScanCopy } from '@/copy/labelScan';
import type { LabelScanWithStatus } from '@/store/labelScanSchema';

import { LabelScanLayout } from './LabelScanLayout';

type AnalyzedScan = LabelScanWithStatus<'analyzed'>;

const copy = labelScanCopy.result;

export function LabelScanResult({ scan, onEdit }: { scan: AnalyzedScan; onEdit: () => void }) {
  const { barcode, productName, photoId, label, isPartial } = scan;
  const checkAction = { label: copy.checkList, icon: PencilSimpleIcon, onPress: onEdit };

  return (
    <LabelScanLayout
      scanId={scan.id}
      overline={photoId ? copy.photoOverline : copy.textOverline}
      title={productName || labelScanCopy.untitled}
      subtitle={barcode && formatBarcode(barcode)}
      titleAccessory={photoId !== undefined && <LabelPhoto photoId={photoId} />}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={labelScanCopy.editList} onPress={onEdit} />
          <SubmitButton scan={scan} />
        </ButtonRow>
      }
    >
      {isPartial && <Notice variant="warning" {...photoOutcomeCopy.partial} action={checkAction} />}
      <LabelAnalysisSections label={label} isPartial={isPartial} unscoredAction={checkAction} />
    </LabelScanLayout>
  );
}

function SubmitButton({ scan }: { scan: AnalyzedScan }) {
  const { navigate } = useNavigation();
  const { copyPhoto } = useStores().labelScans;
  const showError = useErrorToast();
  const { barcode, productId, productName, photoId, text: labelText } = scan;
  const photoCopy = useMutation({
    mutationFn: async () => photoId && copyPhoto(photoId),
    onError: showError,
  });

  function openForm(panelPhotoId: string | undefined) {
    if (productId) navigate('LabelCorrection', { productId, labelText, panelPhotoId });
    else navigate('SubmitProduct', { barcode, name: productName, labelText, panelPhotoId });
  }

  return (
    <Button
      label={productId ? copy.submitCorrection : copy.submitProduct}
      loading={photoCopy.isPending}
      onPress={() => photoCopy.mutate(undefined, { onSuccess: openForm })}
    />
  );
}
