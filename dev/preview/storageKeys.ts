/** localStorage keys. The end-to-end tests set them to choose the API and to sign in. */
export const API_BASE_URL_KEY = 'preview/apiBaseUrl';
export const TOKENS_KEY = 'preview/tokens';
