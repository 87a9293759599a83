export const welcomeCopy = {
  overline: 'Independent · For textured hair',
  title: 'Read the fine print\nfor your curls.',
  emphasis: 'your',
  message: 'Scan any hair product and see how it suits your waves, curls, coils or kinks.',
  continueAsGuest: 'Continue as guest',
  signOutNotices: {
    sessionExpired: {
      title: 'You’ve been signed out',
      message: 'Sign in again to carry on. Changes that hadn’t synced are safe on this phone.',
    },
    accountDeleted: {
      title: 'Your account is deleted',
      message: 'Your data is off this phone too, and a confirmation email is on its way.',
    },
  },
};
