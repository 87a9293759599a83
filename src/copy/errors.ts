import { ApiError, NetworkError } from '@/api/errors';
import type { ErrorCode } from '@/api/schema';
import { StorageError } from '@/storage/namespace';

const NETWORK_MESSAGE = 'Can’t reach Curlprint. Check your connection and try again.';
const STORAGE_MESSAGE = 'Couldn’t save this on your phone. Free up some space and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: Record<ErrorCode, string> = {
  'bad-request': 'We couldn’t accept that. Check it and try again.',
  'invalid-reset-code': 'That code is wrong or has expired. Check it, or ask for a new one.',
  'wrong-password': 'That isn’t your current password.',
  unauthenticated: 'Please sign in again to continue.',
  'invalid-credentials': 'That email and password don’t match. Check them and try again.',
  forbidden: 'Your account doesn’t have access to this.',
  'own-review': 'You can’t do that on your own review.',
  'not-found': 'We couldn’t find that. It may have been removed.',
  'method-not-allowed': 'This version of Curlprint can’t do that. Please update the app.',
  'email-taken': 'That email already has an account. Sign in instead.',
  'profile-required': 'Build your hair profile first, so we can match products to you.',
  'duplicate-barcode': 'A product with this barcode is already in the catalog.',
  'barcode-awaiting-review': 'This barcode has already been submitted and is awaiting review.',
  'duplicate-review': 'You’ve already reviewed this product. Edit that review instead.',
  'duplicate-ingredient': 'Another ingredient already has that name or alias.',
  'too-many-pending-submissions':
    'You have 10 submissions awaiting review, which is the limit. You can send this once one is decided.',
  'submission-changed': 'This submission changed while you had it open. Check it again first.',
  'too-many-routines': 'You have 50 routines, which is the limit. Delete one to add another.',
  'too-many-records': 'Your account can’t hold any more of these. Contact support for help.',
  'already-decided': 'An editor has already decided on this.',
  'body-too-large': 'That’s too large to send. Try a smaller photo or less text.',
  'validation-failed': 'Some of the details weren’t accepted. Check them and try again.',
  'invalid-barcode': 'That barcode isn’t valid. Check the digits under the bars.',
  'invalid-image': 'We couldn’t read that photo. Try another one.',
  'invalid-photo-reference': 'One of the photos can’t be used here. Remove it and add it again.',
  'future-date': 'That date is in the future. Choose today or an earlier day.',
  'label-too-long': 'That ingredient list is too long. The limit is 10,000 characters.',
  'too-many-ingredients': 'That list has more than 200 ingredients. Enter one product’s list only.',
  'rate-limited': 'Too many tries. Wait a few minutes and try again.',
  'internal-error': 'Something went wrong on our side. Please try again.',
  'service-unavailable': 'Curlprint is unavailable right now. Try again in a moment.',
  'ocr-unavailable': 'We can’t read photos right now. You can paste or type the list instead.',
  'ocr-busy': 'We’re reading a lot of photos right now. Try again in a moment.',
  'ocr-timeout': 'That photo took too long to read. Try a closer shot of just the list.',
};

/** Returns the sentence to show for anything that a store or an API call throws. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return MESSAGES_BY_CODE[error.body.code];
  if (error instanceof NetworkError) return NETWORK_MESSAGE;
  if (error instanceof StorageError) return STORAGE_MESSAGE;
  return UNEXPECTED_MESSAGE;
}

export function getErrorCodeMessage(code: ErrorCode): string {
  return MESSAGES_BY_CODE[code];
}
