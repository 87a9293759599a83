import { useMutation } from '@tanstack/react-query';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { useEffect, useEffectEvent } from 'react';

import { useStores } from '@/AppProvider';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/copy/errors';
import { labelFieldCopy as copy, photoOutcomeCopy } from '@/copy/labels';

interface PhotoFillButtonProps {
  photoId: string;
  onRead: (text: string) => void;
}

export function PhotoFillButton({ photoId, onRead }: PhotoFillButtonProps) {
  const { readPhoto } = useStores().labelScans;
  const { data: draft, error, isPending, mutate } = useMutation({ mutationFn: readPhoto });
  const reportText = useEffectEvent(onRead);

  // Unlike the mutation's `onSuccess`, an effect does not run after the photo has been removed.
  useEffect(() => {
    if (draft?.text) reportText(draft.text);
  }, [draft]);

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={ScanIcon}
        label={isPending ? copy.readingPhoto : copy.fillFromPhoto}
        loading={isPending}
        onPress={() => mutate(photoId)}
      />
      {error && <Notice variant="error" message={getErrorMessage(error)} />}
      {draft && draft.outcome !== 'complete' && (
        <Notice variant="warning" {...photoOutcomeCopy[draft.outcome]} />
      )}
    </>
  );
}
