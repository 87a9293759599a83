export const recoveryCopy = {
  title: 'We hit a tangle',
  emphasis: 'tangle',
  message: 'Something went wrong in the app. Everything you’ve saved is safe.',
  restart: 'Reopen Curlprint',
};
