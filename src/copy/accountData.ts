import { formatCount } from './format';

export const dataExportCopy = {
  title: 'Download my data',
  subtitle: 'Your records and photos, in one file',
  message:
    'You’ll get a ZIP file with your profile, favorites, routines, progress, reviews and photos, to save wherever you like.',
  offline: 'You’re offline. Downloading your data needs a connection.',
  formatUnsentWarning: (changeCount: number) =>
    `The file will leave out ${formatCount(changeCount, 'change')} still waiting to sync.`,
  submit: 'Get my file',
};

export const deleteAccountCopy = {
  title: 'Delete your account',
  subtitle: 'This can’t be undone.',
  offline: 'You’re offline. Deleting your account needs a connection.',
  unconfirmed: 'The connection dropped before we could confirm. Try again once you’re back online.',
  records: {
    title: 'Deleted right away',
    subtitle: 'Your sign-in, hair profile, favorites, routines and progress',
  },
  photos: { title: 'Erased within 30 days', subtitle: 'Your photos, from our storage' },
  reviewsTitle: 'Your reviews',
  keepReviews: {
    title: 'Keep them, anonymously',
    hint: 'They’ll show “Former member”, without your photos or hair type.',
  },
  deleteReviews: { title: 'Delete them too', hint: 'They’ll be removed from every product.' },
  confirmationLabel: 'Type DELETE to confirm',
  confirmationInvalid: 'Type the word DELETE to go on.',
  submit: 'Delete my account and data',
};
