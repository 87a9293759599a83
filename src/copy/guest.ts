import type { SignInReason } from '@/store/signInPrompt';

interface ReasonCopy {
  promptTitle: string;
  title: string;
  emphasis: string;
  message: string;
}

const reasons: Record<SignInReason, ReasonCopy> = {
  scan: {
    promptTitle: 'Sign in to scan',
    title: 'Scan before you buy',
    emphasis: 'before',
    message: 'Point your camera at any hair product and see how it suits your hair.',
  },
  score: {
    promptTitle: 'Sign in to see scores',
    title: 'See what suits your hair',
    emphasis: 'your',
    message: 'Every product gets a score for your curl pattern, porosity and goals.',
  },
  favorite: {
    promptTitle: 'Sign in to save favorites',
    title: 'Keep the ones you love',
    emphasis: 'love',
    message: 'Save products with your own notes, and find them even without a signal.',
  },
  routine: {
    promptTitle: 'Sign in to build a routine',
    title: 'Make wash day yours',
    emphasis: 'yours',
    message: 'Plan your steps, check them off as you go and watch your streak grow.',
  },
  progress: {
    promptTitle: 'Sign in to track progress',
    title: 'Watch your hair change',
    emphasis: 'change',
    message: 'Keep private photos, ratings and length, and see what really works.',
  },
  review: {
    promptTitle: 'Sign in to join in',
    title: 'Share what worked',
    emphasis: 'worked',
    message: 'Write reviews, and point people with hair like yours to the helpful ones.',
  },
  submit: {
    promptTitle: 'Sign in to contribute',
    title: 'Help the catalog grow',
    emphasis: 'grow',
    message: 'Send in a missing product or a new label, and hear back from our editors.',
  },
};

export const guestCopy = {
  reasons,
  createAccount: 'Create account',
  signIn: 'Sign in',
  notNow: 'Not now',
};
