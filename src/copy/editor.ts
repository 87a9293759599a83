import type { EditorQueueItem, SubmissionKind } from '@/api/schema';
import type { CalendarDate } from '@/domain/calendarDate';
import type { LabelChange } from '@/domain/labelChanges';

import { formatTimestamp } from './dates';
import { formatCount, formatOrdinal } from './format';
import { formatFunctions } from './ingredientNames';

export const editorCopy = {
  offline: {
    title: 'You’re offline',
    message: 'Editing needs a connection. Reconnect, then try again.',
  },
  decisionOffline: 'You’re offline. Decisions need a connection.',
  saveOffline: 'You’re offline. Saving needs a connection, so keep this screen open.',
  nextPageFailed: 'Couldn’t load more',
};

export function describeSubmitter(item: EditorQueueItem, today: CalendarDate): string {
  return `${formatTimestamp(item.submittedAt, today)} · From ${item.submitterName}`;
}

export const editorQueueCopy = {
  title: 'Editor queue',
  tabsLabel: 'Queue',
  tabs: { product: 'Products', correction: 'Corrections', report: 'Reports' },
  describeCount: (count: number) => `${count} waiting`,
  listTitles: { product: 'New products', correction: 'Label corrections' },
  order: 'Oldest first',
  formatPhotoCount: (count: number) => (count === 0 ? 'No photos' : formatCount(count, 'photo')),
  empty: {
    product: {
      title: 'All caught up',
      emphasis: 'caught up',
      message: 'New products appear here as soon as members send them.',
    },
    correction: {
      title: 'No labels to check',
      emphasis: 'labels',
      message: 'When a member’s bottle differs from our list, it shows up here.',
    },
  },
};

export const editorSubmissionCopy = {
  edit: 'Edit submission',
  withdrawn: {
    title: 'This one was withdrawn',
    message: 'The member took it back, so there’s nothing to decide.',
  },
  backToQueue: 'Back to the queue',
  decided: 'An editor has decided on this.',
  labelTitle: 'Check the list',
  zoom: 'Tap to zoom',
  noPanelPhoto: 'There’s no photo of the ingredients to check this list against.',
  unscored: 'With this list, the product gets no score.',
  unknownTitle: 'New to the dictionary',
  unknownHint: 'Add it, or match it to an ingredient',
  priceTier: 'Price tier',
  claims: 'Claims',
  notSet: 'Not set',
};

export const labelChangesCopy = {
  title: 'What changes',
  formatCounts: (addedCount: number, removedCount: number) =>
    `${addedCount} added · ${removedCount} removed`,
  describeChange(kind: 'added' | 'removed', { item, position }: LabelChange) {
    const location = position === null ? '“may contain”' : formatOrdinal(position);
    const change = kind === 'added' ? `Added as ${location}` : `Removed from ${location}`;
    return item.functions.length > 0 ? `${change} · ${formatFunctions(item.functions)}` : change;
  },
  reordered: { title: 'New order', subtitle: 'Ingredients on both lists have changed places' },
  unchanged: { title: 'Same ingredients, same order', subtitle: 'Only the wording differs' },
};

export const approvalCopy = {
  open: 'Approve',
  confirm: 'Approve and publish',
  publishPhoto: 'Use the front photo',
  publishPhotoHint: 'It becomes the product’s public picture',
  product: {
    title: 'Publish this product?',
    message: 'Everyone can then find it and scan it.',
  },
  correction: {
    title: 'Replace our list?',
    message: 'Everyone’s score for this product will use the new ingredients.',
  },
  describeResult: (kind: SubmissionKind, name: string) =>
    kind === 'product' ? `${name} is published` : `${name} has its new label`,
};

export const rejectionCopy = {
  open: 'Reject',
  title: 'What needs fixing?',
  message: 'The member sees your note, and can fix it and resubmit.',
  reason: 'Reason',
  reasonRequired: 'Tell the member why, so they can fix it.',
  confirm: 'Reject and send note',
  result: 'Sent back with your note',
  presets: [
    {
      label: 'Unreadable photo',
      reason: 'We couldn’t read the ingredients photo. Please retake it up close, in good light.',
    },
    {
      label: 'Missing photo',
      reason: 'Please add a photo of the ingredients, so we can check your list against it.',
    },
    {
      label: 'List differs',
      reason: 'The list doesn’t match the photo. Please compare it with your bottle.',
    },
    { label: 'Not for hair', reason: 'Curlprint only lists hair and scalp products.' },
  ],
};

export const submissionEditCopy = {
  headerLabel: 'Edit submission',
  packTitle: 'On the pack',
  priceTiers: ['Budget', 'Mid-range', 'Premium'],
  claims: {
    label: 'Claims',
    placeholder: 'Add a claim',
    hint: 'One at a time, as the brand words them. We check each against the list.',
  },
  save: 'Save changes',
  saved: 'Changes saved',
  overwriteWarning: 'Someone else has just changed this submission. Saving replaces their changes.',
};

export const tagFieldCopy = {
  add: 'Add',
  describeAdd: (label: string) => `Add to ${label}`,
  describeRemove: (tag: string) => `Remove ${tag}`,
  describeMaxCount: (maxCount: number) => `That’s too many. The limit is ${maxCount}.`,
};
