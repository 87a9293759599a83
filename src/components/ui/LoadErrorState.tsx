import { NetworkError } from '@/api/errors';
import { ErrorState } from '@/components/ui/ErrorState';
import { getErrorMessage } from '@/copy/errors';

/** The ErrorState of a failed fetch. */
export function LoadErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <ErrorState
      offline={error instanceof NetworkError}
      message={getErrorMessage(error)}
      onRetry={() => void onRetry()}
    />
  );
}
