import type { FieldErrors } from 'react-hook-form';

import { useToast } from '@/components/ui/useToast';

/**
 * Returns an `onInvalid` handler that shows `message` when the chips of `fieldName` are the only
 * invalid field. A text field scrolls into view by taking the focus, which chips cannot do.
 */
export function useChipErrorToast(fieldName: string, message: string) {
  const showToast = useToast();
  return (errors: FieldErrors) => {
    const isOnlyError = Object.keys(errors).every((name) => name === fieldName);
    if (isOnlyError) showToast({ variant: 'error', message });
  };
}
