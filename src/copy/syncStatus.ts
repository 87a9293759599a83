import type { UnsentChange } from '@/sync/unsentChanges';

import { formatCount } from './format';

const operationLabels: Record<UnsentChange['operation'], string> = {
  save: 'Saved on this phone',
  delete: 'Removed on this phone',
  upload: 'Not uploaded yet',
};

export const syncStatusCopy = {
  title: 'Sync',
  subtitle: 'These changes are on this phone, and not yet in your account.',
  offline: 'You’re offline. Changes send by themselves once you’re back.',
  offlineSummary: 'Offline. Changes sync later.',
  syncNow: 'Sync now',
  empty: {
    title: 'All synced',
    emphasis: 'synced',
    message: 'Your profile, favorites, routines and progress are safe in your account.',
  },
  failedTitle: 'Couldn’t sync',
  waitingTitle: 'Waiting to sync',
  operationLabels,
  describeChange: (change: UnsentChange) =>
    change.operation === 'upload' ? 'A photo' : change.description,
  formatChangeCount: (count: number) => formatCount(count, 'change'),
  formatHiddenCount: (count: number) => `And ${formatCount(count, 'more change')}`,
  formatFailedCount: (count: number) => `${formatCount(count, 'change')} couldn’t sync`,
  formatWaitingCount: (count: number) => `${formatCount(count, 'change')} waiting to sync`,
  review: 'Review changes',
  discard: 'Discard',
  discardSheet: {
    title: 'Discard this change?',
    message: 'It will be gone for good, and this phone will go back to what’s in your account.',
    confirmLabel: 'Discard change',
    cancelLabel: 'Keep it',
  },
};
