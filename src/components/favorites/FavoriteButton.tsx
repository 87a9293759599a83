import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { ProductSummary } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { useMemberAction } from '@/components/account/useMemberAction';
import { IconButton } from '@/components/ui/IconButton';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { favoritesCopy as copy } from '@/copy/favorites';
import { useFavorite } from '@/store/favorites';
import { colors } from '@/theme/colors';
import { motion } from '@/theme/motion';

import { useRemoveFavorite } from './useRemoveFavorite';

const PULSE_SCALE = 1.25;
const PULSE_CONFIG = { duration: 110 };

interface FavoriteButtonProps {
  product: ProductSummary;
  /** `light` is the round button of a header; `plain` is for a card or tile. */
  variant?: 'plain' | 'light';
}

export function FavoriteButton({ product, variant = 'plain' }: FavoriteButtonProps) {
  const { favorites } = useStores();
  const isFavorite = useFavorite(product.id) !== undefined;
  const showError = useErrorToast();
  const removeFavorite = useRemoveFavorite();
  const addFavorite = useMemberAction('favorite', (selectedProduct: ProductSummary) =>
    favorites.addFavorite(selectedProduct).catch(showError),
  );
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function saveProduct() {
    scale.set(
      withSequence(withTiming(PULSE_SCALE, PULSE_CONFIG), withSpring(1, motion.pressSpring)),
    );
    addFavorite(product);
  }

  return (
    <Animated.View style={pulseStyle}>
      <IconButton
        variant={variant}
        icon={HeartIcon}
        filled={isFavorite}
        iconColor={isFavorite ? colors.accentFill : undefined}
        aria-label={
          isFavorite ? copy.describeRemove(product.name) : copy.describeSave(product.name)
        }
        haptic="light"
        onPress={isFavorite ? () => void removeFavorite(product.id) : saveProduct}
      />
    </Animated.View>
  );
}
