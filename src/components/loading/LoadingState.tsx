import type { ReactNode } from 'react';

import { NetworkError } from '@/api/errors';
import type { Action } from '@/components/ui/action';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { getErrorMessage } from '@/copy/errors';
import { radii } from '@/theme/layout';

export interface LoadingStateProps {
  error: unknown;
  onRetry: () => unknown;
  /** Defaults to the shape of a detail screen or a form. */
  skeleton?: ReactNode;
  /** Names what failed to load. */
  errorTitle?: string;
  /** Replaces the general wording of a network error. */
  offlineCopy?: { title: string; message: string; secondaryAction?: Action };
}

/** Replaces content that has not loaded: its skeleton, or its `error` with a retry button. */
export function LoadingState({
  error,
  onRetry,
  skeleton,
  errorTitle,
  offlineCopy,
}: LoadingStateProps) {
  if (!error) return skeleton ?? <DetailSkeleton />;
  const isOffline = error instanceof NetworkError;
  return (
    <ErrorState
      title={errorTitle}
      message={getErrorMessage(error)}
      {...(isOffline && offlineCopy)}
      offline={isOffline}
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
