import type { ReasonCount } from '@/api/schema';

import { formatCount, formatNumber } from './format';
import { reportReasonCopy } from './reviewFeedback';

export const reportedReviewsCopy = {
  formatReportCount: (count: number) => formatCount(count, 'report'),
  formatReason: ({ reason, reportCount }: ReasonCount) =>
    `${reportReasonCopy[reason].title} · ${formatNumber(reportCount)}`,
  statusLabels: { visible: 'Still visible', hidden: 'Hidden for now' },
  hide: 'Hide review',
  dismiss: 'Dismiss',
  confirmations: {
    hide: {
      title: 'Hide this review?',
      message:
        'Only its author will see it, and it won’t count in the rating. This can’t be undone.',
      confirmLabel: 'Hide it',
    },
    dismiss: {
      title: 'Dismiss the reports?',
      message: 'Everyone will see this review, and the reports so far will stop counting.',
      confirmLabel: 'Dismiss reports',
    },
  },
  decisionMessages: { hide: 'Review hidden', dismiss: 'Reports dismissed. The review is visible.' },
  empty: {
    title: 'All is calm',
    emphasis: 'calm',
    message: 'When a member reports a review, it shows up here.',
  },
};
