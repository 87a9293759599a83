import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Product, ProductSummary } from '@/api/schema';
import { ReviewsSection } from '@/components/reviews/ReviewsSection';
import { LabelSourceSection } from '@/components/submissions/LabelSourceSection';
import { ProductStatusNotice } from '@/components/submissions/ProductStatusNotice';
import { FadeIn } from '@/components/ui/FadeIn';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { CollapsingHeader } from './CollapsingHeader';
import { expandScoringLabel } from './expandScoringLabel';
import { ProductAnalysis } from './ProductAnalysis';
import { ProductFooter } from './ProductFooter';
import { ProductHeading } from './ProductHeading';
import { ProductHero } from './ProductHero';
import { useHeroLayout } from './useHeroLayout';

/** The distance from the hero to the baseline of the first line of the product's name. */
const NAME_OFFSET = 64;

interface ProductDetailProps {
  summary: ProductSummary;
  /** Null while only the summary is on the device. */
  product: Product | null;
  loadNotice: ReactNode;
  onBack: () => void;
}

export function ProductDetail({ summary, product, loadNotice, onBack }: ProductDetailProps) {
  const { heroHeight, headerHeight } = useHeroLayout();
  const contentInsets = useContentInsets({ hasFooter: true });
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const [isHeaderCollapsed, setIsHeaderCollapsed] = useState(false);
  const collapseOffset = heroHeight + NAME_OFFSET - headerHeight;

  useAnimatedReaction(
    () => scrollOffset.get() > collapseOffset,
    (isCollapsed, wasCollapsed) => {
      if (isCollapsed !== Boolean(wasCollapsed)) scheduleOnRN(setIsHeaderCollapsed, isCollapsed);
    },
  );

  function scrollToView(view: HostInstance) {
    view.measureInWindow((_left, top) =>
      scrollRef.current?.scrollTo({ y: scrollOffset.get() + top - headerHeight }),
    );
  }

  return (
    <View style={styles.screen}>
      <CollapsingHeader
        product={summary}
        scrollOffset={scrollOffset}
        isCollapsed={isHeaderCollapsed}
        onBack={onBack}
      />
      <Animated.ScrollView ref={scrollRef} testID="product-detail" onScroll={handleScroll}>
        <ProductHero product={summary} scrollOffset={scrollOffset} />
        <FadeIn style={[contentInsets, styles.content]}>
          <ProductHeading product={summary} rebuyCount={product?.rebuyCount} />
          <ProductStatusNotice product={summary} />
          {loadNotice}
          <ProductAnalysis
            product={summary}
            label={product?.label ?? expandScoringLabel(summary.label)}
            onScrollToView={scrollToView}
          />
          <ReviewsSection product={summary} />
          {product && <LabelSourceSection product={product} />}
        </FadeIn>
      </Animated.ScrollView>
      <ProductFooter product={summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { gap: spacing.md, paddingTop: spacing.gutter },
});
