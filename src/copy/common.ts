export const commonCopy = {
  appName: 'Curlprint',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Try again',
  undo: 'Undo',
  loading: 'Loading',
  errorTitle: 'That didn’t load',
  clearSearch: 'Clear search',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  formatCharacterCount: (count: number, limit: number) =>
    `${formatNumber(count)} / ${formatNumber(limit)}`,
  unsavedChanges: {
    title: 'Leave without saving?',
    message: 'The changes you made here will be lost.',
    discard: 'Discard changes',
    keepEditing: 'Keep editing',
  },
  tabs: { home: 'Home', search: 'Search', scan: 'Scan', routine: 'Routine', me: 'Me' },
};

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Returns "1 review" or "1,200 reviews". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
