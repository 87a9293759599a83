export const syncCopy = {
  profileDescription: 'Your hair profile',
};
