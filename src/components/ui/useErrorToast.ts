import { useToast } from '@/components/ui/useToast';
import { getErrorMessage } from '@/copy/errors';

/** Returns a rejection handler that shows the cause of a failed store or API call. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast({ variant: 'error', message: getErrorMessage(error) });
}
