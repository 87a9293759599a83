import type { ReactNode } from 'react';

import { NetworkError } from '@/api/errors';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { getErrorMessage } from '@/copy/errors';
import { radii } from '@/theme/layout';

interface LoadingStateProps {
  error: unknown;
  onRetry: () => unknown;
  /** Defaults to the shape of a detail screen or a form. */
  skeleton?: ReactNode;
  offlineCopy?: { title: string; message: string };
}

/** Stands in for content that has not loaded: its skeleton, or its `error` with a retry button. */
export function LoadingState({ error, onRetry, skeleton, offlineCopy }: LoadingStateProps) {
  if (!error) return skeleton ?? <DetailSkeleton />;
  const isOffline = error instanceof NetworkError;
  return (
    <ErrorState
      offline={isOffline}
      message={getErrorMessage(error)}
      {...(isOffline && offlineCopy)}
      onRetry={() => void onRetry()}
    />
  );
}

function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="70%" height={36} />
      <Skeleton height={112} radius={radii.card} />
      <Skeleton height={300} radius={radii.card} />
    </SkeletonGroup>
  );
}
