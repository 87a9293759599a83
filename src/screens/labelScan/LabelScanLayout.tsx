import { useNavigation } from '@react-navigation/native';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';

import { useStores } from '@/AppProvider';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { ScreenTitleProps } from '@/components/ui/ScreenTitle';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { labelScanCopy } from '@/copy/labelScan';

interface LabelScanLayoutProps extends Partial<ScreenTitleProps> {
  scanId: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A Screen whose header can delete the scan. */
export function LabelScanLayout({ scanId, children, ...screenProps }: LabelScanLayoutProps) {
  const { goBack } = useNavigation();
  const { removeScan } = useStores().labelScans;
  const showError = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const copy = labelScanCopy.removal;

  function deleteScan() {
    setIsConfirming(false);
    goBack();
    removeScan(scanId).catch(showError);
  }

  return (
    <Screen
      {...screenProps}
      onBack={goBack}
      actions={
        <IconButton
          icon={TrashIcon}
          aria-label={copy.action}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {children}
      <ConfirmSheet
        visible={isConfirming}
        destructive
        icon={TrashIcon}
        title={copy.title}
        message={copy.message}
        confirmLabel={copy.confirm}
        onConfirm={deleteScan}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
