import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { ProductSummary } from '@/api/schema';
import { CompareIndicator } from '@/components/compare/CompareIndicator';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { ScoreBadge } from '@/components/product/ScoreBadge';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useProductScore } from '@/store/scores';
import { colors } from '@/theme/colors';

import { useHeroLayout } from './useHeroLayout';

const FADE_DISTANCE = 60;
/** The window width that fits the match level between the buttons. */
const MIN_MATCH_LABEL_WIDTH = 320;

interface CollapsingHeaderProps {
  product: ProductSummary;
  scrollOffset: SharedValue<number>;
  /** The product's name has scrolled out of view, so the header repeats it with the score. */
  isCollapsed: boolean;
  onBack: () => void;
}

/** Floats over the hero, and turns opaque as the hero scrolls away. */
export function CollapsingHeader({
  product,
  scrollOffset,
  isCollapsed,
  onBack,
}: CollapsingHeaderProps) {
  const score = useProductScore(product);
  const isNarrow = useIsNarrow(MIN_MATCH_LABEL_WIDTH);
  const { topInset, headerHeight, heroHeight } = useHeroLayout();
  const opaqueOffset = heroHeight - headerHeight;
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [opaqueOffset - FADE_DISTANCE, opaqueOffset],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View testID="product-header" style={[styles.header, { paddingTop: topInset }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      <ScreenHeader
        onBack={onBack}
        headerTitle={isCollapsed ? product.name : undefined}
        headerSubtitle={
          isCollapsed &&
          score && <ScoreBadge score={score} compact={isNarrow} style={styles.score} />
        }
        actions={
          <>
            <CompareIndicator />
            <FavoriteButton product={product} variant="light" />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', zIndex: 1, width: '100%' },
  score: { paddingHorizontal: 0, paddingVertical: 0, backgroundColor: 'transparent' },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.page,
  },
});
