import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { XIcon } from 'phosphor-react-native/src/icons/X';

import { RECORD_BADGES } from '@/components/sync/syncBadges';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { submissionStateLabels } from '@/copy/submissions';
import type { SubmissionState } from '@/domain/submissions';

const BADGE_PROPS: Record<SubmissionState, Pick<BadgeProps, 'tone' | 'icon'>> = {
  queued: RECORD_BADGES.pending,
  failed: RECORD_BADGES.failed,
  pending: { tone: 'amber', icon: HourglassMediumIcon },
  published: { tone: 'green', icon: CheckIcon },
  rejected: { tone: 'red', icon: XIcon },
};

export function SubmissionBadge({ state }: { state: SubmissionState }) {
  return <Badge {...BADGE_PROPS[state]} label={submissionStateLabels[state]} />;
}
