import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { commonCopy } from '@/copy/common';

interface ConfirmSheetProps extends Omit<SheetProps, 'iconTone'> {
  confirmLabel: string;
  /** The sheet stays open until the owner hides it, so that it can show progress or an error. */
  onConfirm: () => void;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel = commonCopy.cancel,
  destructive = false,
  loading,
  icon = destructive ? WarningIcon : QuestionIcon,
  children,
  ...props
}: ConfirmSheetProps) {
  return (
    <Sheet {...props} icon={icon} iconTone={destructive ? 'red' : 'accent'}>
      {children}
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        haptic={destructive ? 'warning' : undefined}
        loading={loading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={props.onClose} />
    </Sheet>
  );
}
