import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { joinLabels } from '@/components/ui/joinLabels';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { commonCopy } from '@/copy/common';
import { syncStatusCopy as copy } from '@/copy/syncStatus';

interface FailedChangeActionsProps {
  onRetry: () => Promise<void>;
  onDiscard: () => Promise<void>;
  retryLabel?: string;
  /** Names the change in the spoken labels, where a screen lists several. */
  description?: string;
}

/** Resends a change that the server refused, or discards it after a confirmation. */
export function FailedChangeActions({
  onRetry,
  onDiscard,
  retryLabel = commonCopy.retry,
  description,
}: FailedChangeActionsProps) {
  const showError = useErrorToast();
  const retry = useMutation({ mutationFn: onRetry, onError: showError });
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard() {
    setIsConfirming(false);
    onDiscard().catch(showError);
  }

  return (
    <>
      <ButtonRow>
        <Button
          compact
          label={retryLabel}
          aria-label={joinLabels(retryLabel, description)}
          loading={retry.isPending}
          onPress={retry.mutate}
        />
        <Button
          compact
          variant="secondary"
          label={copy.discard}
          aria-label={joinLabels(copy.discard, description)}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      <ConfirmSheet
        {...copy.discardSheet}
        visible={isConfirming}
        destructive
        onConfirm={confirmDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
