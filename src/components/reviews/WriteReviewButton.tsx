import { useNavigation } from '@react-navigation/native';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';

import { useMemberAction } from '@/components/account/useMemberAction';
import { Button } from '@/components/ui/Button';
import { reviewsCopy as copy } from '@/copy/reviews';
import { useOwnReview } from '@/store/ownReviews';

interface WriteReviewButtonProps {
  productId: string;
  variant: 'primary' | 'secondary';
}

export function WriteReviewButton({ productId, variant }: WriteReviewButtonProps) {
  const { navigate } = useNavigation();
  const label = useOwnReview(productId) ? copy.edit : copy.write;
  const openForm = useMemberAction('review', () => navigate('ReviewForm', { productId }));
  return <Button variant={variant} icon={PencilSimpleIcon} label={label} onPress={openForm} />;
}
