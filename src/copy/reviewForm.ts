import { formatCount } from './format';

const STAR_LABELS = ['Not for me', 'Could be better', 'It’s okay', 'Really good', 'Love it'];

export const reviewFormCopy = {
  create: { label: 'New review', submit: 'Post review' },
  edit: { label: 'Edit review', submit: 'Save changes' },
  title: 'How did it go?',
  emphasis: 'go',
  stars: 'Your rating',
  describeStars: (stars: number) => formatCount(stars, 'star'),
  getStarLabel: (stars: number) => STAR_LABELS[stars - 1] ?? 'Tap a star to rate it',
  starsRequired: 'Choose from 1 to 5 stars.',
  rebuy: 'Would you buy it again?',
  rebuyOptions: [
    { value: true, label: 'Yes' },
    { value: false, label: 'No' },
  ],
  rebuyRequired: 'Choose yes or no.',
  text: 'Your review',
  textPlaceholder: 'How did you use it? How did your hair feel, and how long did it last?',
  photoHint: 'Show your results, if you like. Anyone can see review photos.',
  showHairType: 'Show my hair type',
  describeVisibility: (name: string) =>
    `Your review is public, under the name ${name}.\nPlease keep it honest and kind.`,
  saved: 'Review saved. Thank you!',
  queued: 'Saved. It will post once you’re online.',
  delete: 'Delete review',
  deleteSheet: {
    title: 'Delete your review?',
    message: 'Its photos and helpful votes go with it. This can’t be undone.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep it',
  },
  deleted: 'Review deleted',
};
