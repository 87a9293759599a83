import { formatNumber } from './format';

export const commonCopy = {
  appName: 'Curlprint',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Try again',
  undo: 'Undo',
  seeAll: 'See all',
  loading: 'Loading',
  errorTitle: 'That didn’t load',
  clearSearch: 'Clear search',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  formatCharacterCount: (count: number, limit: number) =>
    `${formatNumber(count)} / ${formatNumber(limit)}`,
  describeMaxLength: (maxLength: number) =>
    `That’s too long. The limit is ${formatNumber(maxLength)} characters.`,
  unsavedChanges: {
    title: 'Leave without saving?',
    message: 'The changes you made here will be lost.',
    discard: 'Discard changes',
    keepEditing: 'Keep editing',
  },
  tabs: { home: 'Home', search: 'Search', scan: 'Scan', routine: 'Routine', me: 'Me' },
};
