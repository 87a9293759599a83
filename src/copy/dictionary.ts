import { formatCount } from './format';

export const dictionaryCopy = {
  title: 'Dictionary',
  open: 'Ingredient dictionary',
  add: 'Add an ingredient',
  tabsLabel: 'List',
  tabs: { ingredients: 'Ingredients', unknownNames: 'Unknown names' },
  search: 'Search ingredients',
  searchPlaceholder: 'Name or alias',
  edited: 'Edited',
  noMatch: {
    title: 'Not in the dictionary',
    message: 'Try another spelling, or add it so that labels with it can be read.',
  },
  unknownIntro: 'Names we can’t read yet, commonest first.',
  formatProductCount: (count: number) => `In ${formatCount(count, 'product')}`,
  noUnknownNames: {
    title: 'Every name is known',
    emphasis: 'known',
    message: 'When a label has a name that the dictionary lacks, it shows up here.',
  },
};

export const unknownNameCopy = {
  overline: 'Unknown name',
  addIngredient: 'Add as a new ingredient',
  aliasTitle: 'Or it’s another name for',
  searchHint: 'Search for the ingredient, and this becomes one of its aliases.',
  noMatch: 'No ingredient matches. Try fewer words.',
  searchFailed: 'Couldn’t search',
};

export const ingredientFormCopy = {
  headerLabel: 'Dictionary',
  newTitle: 'New ingredient',
  inciName: 'INCI name',
  inciNameHint: 'The standard name, as labels print it.',
  inciNameRequired: 'Enter the ingredient’s name.',
  commonName: 'Common name (optional)',
  explanation: 'Explanation',
  explanationHint: 'A calm sentence or two about what it does on hair. No health claims.',
  explanationRequired: 'Say what it does. Members read this when they tap it.',
  roleTitle: 'What it does',
  functions: 'Functions',
  functionsRequired: 'Choose at least one function.',
  chooseFunctions: 'Choose functions',
  scoredFunctions: 'These change scores',
  otherFunctions: 'These earn no points',
  done: 'Done',
  namesTitle: 'How it’s found',
  aliases: {
    label: 'Aliases',
    placeholder: 'Another name',
    hint: 'A label with any of these is read as this ingredient.',
  },
  keywords: {
    label: 'Avoid-list keywords',
    placeholder: 'Such as paraben',
    hint: 'Members who avoid one of these words get a warning.',
  },
  describeNewAlias: (name: string) => `Save to add “${name}” to its aliases.`,
  describeDuplicate: (name: string) => `“${name}” already belongs to another ingredient.`,
  describeInvalid: (name: string) => `“${name}” needs at least one letter or digit.`,
  save: 'Save ingredient',
  saved: 'Saved. Products that contain it are being updated.',
};
