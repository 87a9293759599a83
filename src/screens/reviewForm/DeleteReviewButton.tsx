import { useMutation } from '@tanstack/react-query';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';

import { useStores } from '@/AppProvider';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { reviewFormCopy as copy } from '@/copy/reviewForm';

interface DeleteReviewButtonProps {
  reviewId: string;
  onDeleted: () => void;
}

export function DeleteReviewButton({ reviewId, onDeleted }: DeleteReviewButtonProps) {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: useStores().ownReviews.deleteReview,
    onMutate: () => setIsConfirming(false),
    onSuccess() {
      showToast({ message: copy.deleted });
      onDeleted();
    },
    onError: useErrorToast(),
  });

  return (
    <>
      <Button
        variant="destructiveLink"
        icon={TrashIcon}
        label={copy.delete}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...copy.deleteSheet}
        visible={isConfirming}
        destructive
        icon={TrashIcon}
        onConfirm={() => deletion.mutate(reviewId)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
