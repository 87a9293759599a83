import type { ReportReason } from '@/api/schema';

export const reportReasonCopy: Record<ReportReason, { title: string; hint?: string }> = {
  spam: { title: 'Spam or an ad', hint: 'Selling or promoting something' },
  abusive: { title: 'Abusive or hateful', hint: 'Insults, harassment or slurs' },
  'off-topic': { title: 'Off topic', hint: 'Not about this product' },
  'inappropriate-photo': { title: 'Inappropriate photo' },
  other: { title: 'Something else' },
};

export const reviewFeedbackCopy = {
  voteDescription: 'A helpful vote on a review',
  reportDescription: 'A report about a review',
  describeBlock: (name: string) => `Blocking ${name}`,
  formatMenuTitle: (name: string) => `Review by ${name}`,
  report: { label: 'Report review', hint: 'Ask our editors to take a look' },
  block: { label: 'Block member', hint: 'Hide all their reviews. They won’t be told.' },
  reportSheet: {
    title: 'What’s wrong with it?',
    message: 'An editor will take a look. The author won’t know who reported it.',
  },
  sendReport: 'Send report',
  reported: 'Thanks for the report. We’ve hidden that review for you.',
  formatBlocked: (name: string) => `Blocked ${name}`,
};

export const blockedMembersCopy = {
  title: 'Blocked members',
  subtitle: 'Their reviews are hidden from you. They aren’t told that you blocked them.',
  unblock: 'Unblock',
  describeUnblock: (name: string) => `Unblock ${name}`,
  formatUnblocked: (name: string) => `Unblocked ${name}`,
  empty: {
    title: 'No one is blocked',
    emphasis: 'No one',
    message: 'To hide someone’s reviews, block them from a review’s menu.',
  },
};
