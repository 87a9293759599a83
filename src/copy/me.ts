import type { LengthUnit } from '@/domain/progress/length';

import { formatCount } from './format';

const unitOptions: { value: LengthUnit; label: string; 'aria-label': string }[] = [
  { value: 'cm', label: 'cm', 'aria-label': 'Centimeters' },
  { value: 'in', label: 'in', 'aria-label': 'Inches' },
];

export const meCopy = {
  overline: 'Me',
  openProfile: 'See and edit your answers',
  describeFavorites: (count: number) => ({
    title: 'Favorites',
    subtitle: count > 0 ? formatCount(count, 'product') : 'Saved products',
  }),
  describeProgress: (count: number) => ({
    title: 'Progress',
    subtitle: count > 0 ? formatCount(count, 'entry', 'entries') : 'Your timeline',
  }),
  editorTitle: 'Editor tools',
  editorQueue: { title: 'Editor queue', subtitle: 'Submissions and reported reviews' },
  editorDictionary: {
    title: 'Ingredient dictionary',
    subtitle: 'Names, functions and explanations',
  },
  communityTitle: 'Community',
  myReviews: 'My reviews',
  mySubmissions: 'My submissions',
  blockedMembers: 'Blocked members',
  settingsTitle: 'Settings',
  units: { title: 'Units', subtitle: 'For hair length' },
  unitOptions,
  reminders: { title: 'Reminders', subtitle: 'Routines and progress' },
  accountTitle: 'Account',
  aboutTitle: 'About',
  independence: 'Independence and privacy',
  howScoresWork: 'How scores work',
  displayNameSheet: {
    title: 'Change your name',
    offline: 'You’re offline. Changing your name needs a connection.',
    submit: 'Save name',
  },
  signOut: 'Sign out',
  signOutSheet: {
    title: 'Sign out?',
    message:
      'Your profile, favorites, routines and progress stay safe in your account. This phone’s recent scans and reminders are cleared.',
    confirmLabel: 'Sign out',
  },
  formatUnsentSheet: (count: number) => ({
    title: 'Some changes haven’t synced',
    message: `If you sign out now, you’ll lose ${formatCount(count, 'change')} saved only on this phone.`,
    confirmLabel: 'Sign out anyway',
  }),
  guest: {
    title: 'Guest',
    cardTitle: 'Make it yours',
    cardEmphasis: 'yours',
    cardMessage: 'A free account turns the catalog into advice for your own hair.',
    benefitsTitle: 'With an account',
  },
};
