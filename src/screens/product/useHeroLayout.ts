import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/layout';

/** The heading, the dial and the footer need this much of the first screen. */
const RESERVED_HEIGHT = 500;
const MIN_HERO_HEIGHT = 190;
const MAX_HERO_HEIGHT = 270;

/** Both heights include the top inset. */
export function useHeroLayout() {
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  return {
    topInset,
    headerHeight: topInset + sizes.touchTarget + spacing.sm,
    heroHeight: Math.min(Math.max(freeHeight, MIN_HERO_HEIGHT), MAX_HERO_HEIGHT),
  };
}
