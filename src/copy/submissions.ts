import type { Submission, SubmissionKind } from '@/api/schema';
import { MAX_PENDING_SUBMISSION_COUNT, type SubmissionState } from '@/domain/submissions';

import { formatCount } from './format';

export const submissionStateLabels: Record<SubmissionState, string> = {
  queued: 'Waiting to sync',
  failed: 'Not sent',
  pending: 'Awaiting review',
  published: 'Published',
  rejected: 'Not accepted',
};

export const submissionKindLabels: Record<SubmissionKind, string> = {
  product: 'New product',
  correction: 'Label correction',
};

export const submissionsCopy = {
  describeChange: ({ kind, product }: Submission) =>
    `Your ${kind === 'product' ? 'submission of' : 'label correction for'} ${product.name}`,
  resubmit: 'Fix and resubmit',
  editorNote: 'From our editor',
  openExisting: 'Open the existing product',
  saveForLater: 'Save for later',
  offline: 'You’re offline. We’ll keep this on your phone and send it when you’re back.',
  limit: {
    title: `You have ${MAX_PENDING_SUBMISSION_COUNT} awaiting review`,
    message:
      'That’s the limit, so our editors can keep up. Save this one now, and send it from My submissions once another is decided.',
  },
};

export const productFieldsCopy = {
  barcode: 'Barcode',
  barcodeHint: 'The digits under the bars',
  name: 'Product name',
  nameRequired: 'Enter the name on the front.',
  brand: 'Brand',
  brandRequired: 'Enter the brand.',
  category: 'Category',
  categoryRequired: 'Choose the closest category.',
  barcodeTaken: 'This barcode can’t be submitted again. Check the digits.',
  duplicates: {
    published: 'Good news: we already have it',
    pending: 'This one has already been submitted',
    hidden: 'It’s awaiting review, and will be in the catalog once an editor has checked it.',
  },
  describeProduct: (name: string, brand: string) => `${name}, by ${brand}, has this barcode.`,
};

export const photoSlotCopy = {
  front: { label: 'Front', hint: 'With the name in view', name: 'photo of the front' },
  panel: {
    label: 'Ingredients',
    hint: 'The whole list, up close',
    name: 'photo of the ingredients',
  },
  describeAdd: (name: string) => `Add a ${name}`,
  describeOpen: (name: string) => `Open the ${name}`,
  describeRemove: (name: string) => `Remove the ${name}`,
};

export const submitProductCopy = {
  headerLabel: 'Submit a product',
  create: { title: 'Add it for everyone', emphasis: 'everyone' },
  revise: { title: 'Give it another look', emphasis: 'another' },
  photoHint:
    'Editors check the list against your photos. The front one may become the product’s picture.',
  ingredientsTitle: 'What’s inside',
  submit: 'Submit for review',
};

export const labelCorrectionCopy = {
  headerLabel: 'Label correction',
  heading: {
    title: 'What does yours say?',
    emphasis: 'yours',
    subtitle: 'Brands change formulas under the same barcode. An editor will check your list.',
  },
  describeCurrentList: (count: number) =>
    count === 0 ? 'We have no list for it yet' : `Our list has ${formatCount(count, 'ingredient')}`,
  copyCurrentList: 'Start from our list',
  unchanged: 'That’s the list we already have. Change what’s different on your bottle.',
  submit: 'Send correction',
  saved: 'Thank you. You can follow it in My submissions.',
};

export const productStatusCopy = {
  pending: 'Only you and our editors can see it for now. Its score comes from the list you sent.',
  otherMembers: {
    pending: 'Only the member who sent it and editors can see this product.',
    rejected: 'This product isn’t in the catalog.',
  },
};

export const labelSourceCopy = {
  title: 'About this label',
  describeUpdate: (date: string) => `Last updated ${date}`,
  describeSource: (source: string | null) =>
    source ? `Source: ${source}` : 'Formulas change, so check your bottle.',
  correct: 'My label is different',
  correctHint: 'Send us the list on your bottle',
  ownCorrection: 'Your correction',
};

export const mySubmissionsCopy = {
  title: 'My submissions',
  add: 'Submit a product',
  offline: 'You’re offline. Decisions will show here when you’re back.',
  empty: {
    title: 'Found one we’re missing?',
    emphasis: 'missing',
    message: 'Send us a product, and everyone who scans it after you gets a score.',
  },
  summary: {
    formatOverline: (count: number) => `Your contributions · ${count}`,
    describeFixCount: (count: number) =>
      `${count === 1 ? 'One needs' : `${count} need`} another look.`,
    describePublishedCount: (count: number) =>
      `You’ve made ${count === 1 ? 'one product' : `${count} products`} easier to choose.`,
    noneSent: 'Saved on this phone, and ready to send.',
    noneDecided: 'Thank you. Our editors take it from here.',
    describePendingCount: (count: number) =>
      `${count || 'None'} with our editors. You can have ${MAX_PENDING_SUBMISSION_COUNT} at a time.`,
  },
  sentText: 'Your ingredient list',
  describeOptions: (name: string) => `Options for ${name}`,
  edit: 'Edit',
  removal: {
    withdraw: {
      label: 'Withdraw',
      title: 'Withdraw this submission?',
      message: 'Its list and photos will be deleted. You can always submit it again.',
    },
    discard: {
      label: 'Discard',
      title: 'Discard what wasn’t sent?',
      message: 'What you entered, and any new photos, will be deleted from this phone.',
    },
  },
  keep: 'Keep it',
};
