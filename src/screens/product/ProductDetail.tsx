import { useNavigation } from '@react-navigation/native';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

import type { Product } from '@/api/schema';
import { useMemberAction } from '@/components/account/useMemberAction';
import { LabelAnalysisSections } from '@/components/analysis/LabelAnalysisSections';
import { FadeIn } from '@/components/ui/FadeIn';
import { Notice } from '@/components/ui/Notice';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { productCopy as copy } from '@/copy/product';
import { useProductScore } from '@/store/scores';
import { useIsOnline } from '@/store/syncStatus';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { BetterMatchesSection } from './BetterMatchesSection';
import { CollapsingHeader } from './CollapsingHeader';
import { ProductHeading } from './ProductHeading';
import { ProductHero } from './ProductHero';
import { useBetterMatches } from './useBetterMatches';
import { useHeroLayout } from './useHeroLayout';

/** The distance from the hero to the baseline of the first line of the product's name. */
const NAME_OFFSET = 64;

export function ProductDetail({ product, onBack }: { product: Product; onBack: () => void }) {
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const matchLevel = useProductScore(product)?.matchLevel;
  const betterMatches = useBetterMatches(product);
  const { heroHeight, headerHeight } = useHeroLayout();
  const contentInsets = useContentInsets();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const [isHeaderCollapsed, setIsHeaderCollapsed] = useState(false);
  const [betterMatchesOffset, setBetterMatchesOffset] = useState(0);
  const contentOffset = heroHeight - headerHeight;

  const scoreIngredients = useMemberAction('scan', () =>
    navigate('Scan', {
      mode: 'ingredients',
      barcode: product.barcode ?? undefined,
      productId: product.id,
      productName: product.name,
    }),
  );
  const betterMatchesAction = {
    label: copy.showBetterMatches(betterMatches.products.length),
    onPress: () => scrollRef.current?.scrollTo({ y: contentOffset + betterMatchesOffset }),
  };
  const shouldOfferBetterMatches =
    betterMatches.products.length > 0 && (matchLevel === 'poor' || matchLevel === 'avoid');

  return (
    <View style={styles.screen}>
      <CollapsingHeader
        product={product}
        scrollOffset={scrollOffset}
        isCollapsed={isHeaderCollapsed}
        onBack={onBack}
      />
      <Animated.ScrollView
        ref={scrollRef}
        testID="product-detail"
        onScroll={({ nativeEvent }) =>
          setIsHeaderCollapsed(nativeEvent.contentOffset.y > contentOffset + NAME_OFFSET)
        }
      >
        <ProductHero product={product} scrollOffset={scrollOffset} />
        <FadeIn style={[contentInsets, styles.content]}>
          <ProductHeading product={product} />
          {!isOnline && <Notice variant="offline" message={copy.cachedProduct} />}
          <LabelAnalysisSections
            label={product.label}
            scoreAction={shouldOfferBetterMatches ? betterMatchesAction : undefined}
            unscoredAction={{
              label: copy.scoreIngredients,
              icon: CameraIcon,
              onPress: scoreIngredients,
            }}
          />
          <BetterMatchesSection
            betterMatches={betterMatches}
            onLayout={({ nativeEvent }) => setBetterMatchesOffset(nativeEvent.layout.y)}
          />
        </FadeIn>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { gap: spacing.md, paddingTop: spacing.gutter },
});
