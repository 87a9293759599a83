import { useState } from 'react';

import { productCategoryValues, type ProductCategory } from '@/api/schema';
import { ScoredProductCard } from '@/components/catalog/ScoredProductCard';
import { CompareIndicator } from '@/components/compare/CompareIndicator';
import { ProductListSkeleton } from '@/components/product/ProductCard';
import { ProfilePrompt } from '@/components/profile/ProfilePrompt';
import { ClosestMatchesHeader } from '@/components/recommendations/ClosestMatchesHeader';
import { RecommendationsFallback } from '@/components/recommendations/RecommendationsFallback';
import { useRecommendations } from '@/components/recommendations/useRecommendations';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Screen } from '@/components/ui/Screen';
import { categoryLabels } from '@/copy/catalog';
import { getRecommendationReason, recommendationsCopy as copy } from '@/copy/recommendations';
import { partitionRecommendations, type Recommendation } from '@/domain/recommendations';
import type { RootScreenProps } from '@/navigation/routes';
import { useMissingCategories } from '@/store/routines';
import { useScoringModel } from '@/store/scores';

interface CategoryFilter {
  label: string;
  categories: readonly ProductCategory[];
}

const ALL_CATEGORIES_FILTER: CategoryFilter = { label: copy.allCategories, categories: [] };
const SINGLE_CATEGORY_FILTERS = productCategoryValues.map((category) => ({
  label: categoryLabels[category],
  categories: [category],
}));

export function RecommendationsScreen({ navigation }: RootScreenProps<'Recommendations'>) {
  const profile = useScoringModel()?.profile;
  const missingCategories = useMissingCategories();
  const refreshControl = useSyncRefreshControl();
  const routineFilters =
    missingCategories.length > 0
      ? [{ label: copy.missingCategories, categories: missingCategories }]
      : [];
  const [selectedFilter, setSelectedFilter] = useState(routineFilters[0] ?? ALL_CATEGORIES_FILTER);

  if (!profile) {
    return (
      <Screen onBack={navigation.goBack}>
        <ProfilePrompt />
      </Screen>
    );
  }

  return (
    <Screen
      onBack={navigation.goBack}
      actions={<CompareIndicator />}
      title={copy.formatTitle(profile.curlPattern)}
      emphasis={profile.curlPattern}
      subtitle={copy.subtitle}
      refreshControl={refreshControl}
    >
      <ChipRow>
        {[...routineFilters, ALL_CATEGORIES_FILTER, ...SINGLE_CATEGORY_FILTERS].map((filter) => (
          <Chip
            key={filter.label}
            role="radio"
            label={filter.label}
            selected={filter.label === selectedFilter.label}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipRow>
      <RecommendationList categories={selectedFilter.categories} />
    </Screen>
  );
}

function RecommendationList({ categories }: Pick<CategoryFilter, 'categories'>) {
  const result = useRecommendations(categories);
  const { greatMatches, closestMatches } = partitionRecommendations(result.recommendations);

  if (result.recommendations.length === 0) {
    return <RecommendationsFallback result={result} skeleton={<ProductListSkeleton />} />;
  }
  return (
    <>
      <OfflineNotice message={copy.offline} />
      {greatMatches.map(renderRecommendation)}
      {closestMatches.length > 0 && <ClosestMatchesHeader />}
      {closestMatches.map(renderRecommendation)}
    </>
  );
}

function renderRecommendation(recommendation: Recommendation) {
  const { product } = recommendation;
  const caption = getRecommendationReason(recommendation);
  return <ScoredProductCard key={product.id} product={product} caption={caption} />;
}
