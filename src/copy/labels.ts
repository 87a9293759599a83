import { formatCount } from './format';

export const labelFieldCopy = {
  label: 'Ingredient list',
  placeholder: 'Water, Shea Butter, Glycerin…',
  hint: 'In the order printed, separated by commas.',
  required: 'Paste or type the ingredient list.',
  fillFromPhoto: 'Fill from photo',
  readingPhoto: 'Reading your photo…',
  replacedText: 'Filled from your photo',
  describeManualFix: (name: string) => `Change “${name}” in the list by hand.`,
};

export const labelPreviewCopy = {
  title: 'How we read it',
  formatTotal: (count: number) => formatCount(count, 'ingredient'),
  mayContain: 'May contain',
  allRecognized: 'We recognize every name',
  formatDoubtfulCount: (count: number) => `${formatCount(count, 'name')} to check`,
  unknownHint: 'Names with a question mark are new to us. If they match the bottle, leave them.',
  unknownPrompt: 'Not recognized. Did you mean:',
  misspelledPrompt: 'Looks misspelled. Did you mean:',
  describeReading: (inciName: string) => `We read this as ${inciName}. Tap the right name:`,
  describeSuggestion: (name: string, suggestion: string) => `Replace ${name} with ${suggestion}`,
  notRecognized: 'not recognized',
  possiblyMisspelled: 'possibly misspelled',
  noIngredients: 'We can’t find an ingredient in this text yet.',
  offline: 'You’re offline, so we can’t check the names yet. You can still go on.',
  unavailable: 'We can’t check the names right now. You can still go on.',
};

export const photoOutcomeCopy = {
  partial: {
    title: 'We may have missed something',
    message: 'Part of the list looks cut off or hard to read. Compare it with your bottle.',
  },
  blurred: {
    title: 'That photo is too blurry',
    message: 'We couldn’t make out the words. Take it again, holding still in good light.',
  },
  'no-list': {
    title: 'No list in that photo',
    message: 'Look for the word “Ingredients” on the back, and photograph that part.',
  },
};
