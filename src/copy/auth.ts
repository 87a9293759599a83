import { guestCopy } from './guest';

export const credentialsCopy = {
  email: 'Email',
  emailRequired: 'Enter your email.',
  emailInvalid: 'That doesn’t look like an email. It should be like name@example.com.',
  password: 'Password',
  newPassword: 'New password',
  passwordRequired: 'Enter your password.',
  displayName: 'Display name',
  displayNameHint: 'Shown on your reviews. A first name or nickname is fine.',
  displayNameRequired: 'Enter a name to go by.',
  formatPasswordHint: (minLength: number) => `At least ${minLength} characters.`,
  formatTooShort: (minLength: number) => `Use at least ${minLength} characters.`,
};

export const signInCopy = {
  title: 'Welcome back',
  emphasis: 'back',
  message: 'Your scores, favorites and routines are waiting.',
  offline: 'You’re offline. Signing in needs a connection.',
  submit: guestCopy.signIn,
  forgotPassword: 'Forgot your password?',
  switchForm: 'New here? Create an account',
};

export const signUpCopy = {
  title: 'Join Curlprint',
  emphasis: 'Curlprint',
  message: 'It’s free, and every score is made for your hair.',
  offline: 'You’re offline. Creating an account needs a connection.',
  submit: guestCopy.createAccount,
  switchForm: 'Have an account? Sign in',
  privacy: 'Privacy',
};

const RESET_OFFLINE_MESSAGE = 'You’re offline. Resetting your password needs a connection.';

export const resetPasswordCopy = {
  request: {
    title: 'Reset password',
    emphasis: 'password',
    message: 'We’ll email you a code, so you can choose a new one.',
    offline: RESET_OFFLINE_MESSAGE,
    submit: 'Email me a code',
  },
  confirm: {
    title: 'Check your email',
    emphasis: 'email',
    message: 'The code works once, and it lasts for 15 minutes.',
    formatSentNotice: (email: string) => `If ${email} has an account, a code is on its way.`,
    changeEmail: 'Use a different email',
    formatCodeLabel: (length: number) => `${length}-digit code`,
    formatCodeInvalid: (length: number) => `Enter the ${length} digits from the email.`,
    resend: 'Send a new code',
    resent: 'New code sent. Check your spam folder too.',
    offline: RESET_OFFLINE_MESSAGE,
    submit: 'Save and sign in',
    done: 'Password changed. Your other devices are signed out.',
  },
};

export const changePasswordCopy = {
  title: 'Change password',
  emphasis: 'password',
  message: 'You’ll stay signed in here. Your other devices will be signed out.',
  offline: 'You’re offline. Changing your password needs a connection.',
  currentPassword: 'Current password',
  currentPasswordHint: 'Forgot it? Sign out, then reset it from the sign-in screen.',
  submit: 'Save password',
  done: resetPasswordCopy.confirm.done,
};
