import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { XIcon } from 'phosphor-react-native/src/icons/X';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { submissionStateLabels } from '@/copy/submissions';
import type { SubmissionState } from '@/domain/submissions';

const BADGE_PROPS: Record<SubmissionState, Pick<BadgeProps, 'tone' | 'icon'>> = {
  queued: { tone: 'grey', icon: CloudArrowUpIcon },
  failed: { tone: 'red', icon: WarningIcon },
  pending: { tone: 'amber', icon: HourglassMediumIcon },
  published: { tone: 'green', icon: CheckIcon },
  rejected: { tone: 'red', icon: XIcon },
};

export function SubmissionBadge({ state }: { state: SubmissionState }) {
  return <Badge label={submissionStateLabels[state]} {...BADGE_PROPS[state]} />;
}
