import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ClosestMatchesHeader } from '@/components/recommendations/ClosestMatchesHeader';
import { RecommendationsFallback } from '@/components/recommendations/RecommendationsFallback';
import { useRecommendations } from '@/components/recommendations/useRecommendations';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { commonCopy } from '@/copy/common';
import { getRecommendationReason, recommendationsCopy as copy } from '@/copy/recommendations';
import { partitionRecommendations, type Recommendation } from '@/domain/recommendations';
import { useMissingCategories } from '@/store/routines';
import { useScoringModel } from '@/store/scores';
import { spacing } from '@/theme/layout';

import { FeaturedProducts, FeaturedProductsSkeleton, TILE_COUNT } from './FeaturedProducts';

/** Three products: the great matches, and the closest ones if there are too few of those. */
export function RecommendationsSection() {
  const { navigate } = useNavigation();
  const result = useRecommendations(useMissingCategories());
  const profile = useScoringModel()?.profile;
  if (!profile) return null;

  const title = copy.formatTitle(profile.curlPattern);
  const recommendations = result.recommendations.slice(0, TILE_COUNT);
  const { greatMatches, closestMatches } = partitionRecommendations(recommendations);
  const seeAllAction = { label: commonCopy.seeAll, onPress: () => navigate('Recommendations') };

  return (
    <View testID="recommendations" style={styles.section}>
      {recommendations.length === 0 && (
        <>
          <SectionHeader title={title} />
          <RecommendationsFallback result={result} skeleton={<FeaturedProductsSkeleton />} />
        </>
      )}
      {greatMatches.length > 0 && (
        <>
          <SectionHeader title={title} action={seeAllAction} />
          <RecommendationGroup recommendations={greatMatches} />
        </>
      )}
      {closestMatches.length > 0 && (
        <>
          <ClosestMatchesHeader action={greatMatches.length === 0 ? seeAllAction : undefined} />
          <RecommendationGroup recommendations={closestMatches} />
        </>
      )}
    </View>
  );
}

function RecommendationGroup({ recommendations }: { recommendations: Recommendation[] }) {
  const items = recommendations.map((recommendation) => ({
    product: recommendation.product,
    caption: getRecommendationReason(recommendation),
  }));
  return <FeaturedProducts items={items} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
