import { MAX_RATING, MIN_RATING, type RatingName } from '@/domain/progress/ratings';

export const progressEntryFormCopy = {
  newLabel: 'New entry',
  title: 'How’s your hair?',
  date: 'Date',
  photoHint: 'Use the same spot and light each time. Only you can see these photos.',
  describeMissingRating: (name: RatingName) =>
    `Rate your ${name} from ${MIN_RATING} to ${MAX_RATING}.`,
  lengthHint: 'Optional. Root to tip',
  lengthPlaceholder: '–',
  describeLastLength: (lengthText: string) => `Last time: ${lengthText}`,
  describeParsedLength: (lengthText: string) => `That’s ${lengthText}`,
  notePlaceholder: 'What did you try? How did it hold?',
  addProduct: 'Add a product',
  addProductHint: 'Optional. Learn what works for you',
  repeatProducts: 'Same as last time',
  describeProductRemoval: (name: string) => `Remove ${name}`,
  describeProductLimit: (limit: number) =>
    `${limit} products is the limit. Remove one to add another.`,
  save: 'Save entry',
  saved: 'Entry saved',
  savedOffline: 'Entry saved. It will sync when you’re online.',
};
