import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import type { Action } from '@/components/ui/action';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { commonCopy } from '@/copy/common';

interface ErrorStateProps {
  /** The cause, and what was kept. */
  message: string;
  onRetry: () => void;
  title?: string;
  offline?: boolean;
  secondaryAction?: Action;
}

export function ErrorState({
  title = commonCopy.errorTitle,
  offline = false,
  onRetry,
  ...props
}: ErrorStateProps) {
  useAnnouncement(props.message);
  return (
    <EmptyState
      {...props}
      title={title}
      tone={offline ? 'grey' : 'amber'}
      icon={offline ? CloudSlashIcon : WarningIcon}
      action={{ label: commonCopy.retry, icon: ArrowClockwiseIcon, onPress: onRetry }}
    />
  );
}
