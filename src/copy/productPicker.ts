export const productPickerCopy = {
  title: 'Choose a product',
  favorites: 'Your favorites',
  suggestions: 'From the catalog',
  alreadyAdded: 'Added',
  noMatch: 'No product matches that. Try the brand, or fewer words.',
  offline: 'You’re offline, so only your favorites are available.',
  searchFailed: 'The catalog didn’t load',
  moreResults: 'Type a name or brand to find more.',
};
