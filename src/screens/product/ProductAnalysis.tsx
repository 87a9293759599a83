import { useNavigation } from '@react-navigation/native';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useRef } from 'react';
import type { HostInstance } from 'react-native';

import type { LabelAnalysis, ProductSummary } from '@/api/schema';
import { useMemberAction } from '@/components/account/useMemberAction';
import { LabelAnalysisSections } from '@/components/analysis/LabelAnalysisSections';
import { FavoriteNoteCard } from '@/components/favorites/FavoriteNoteCard';
import { productCopy as copy } from '@/copy/product';
import { useProductScore } from '@/store/scores';

import { BetterMatchesSection } from './BetterMatchesSection';
import { useBetterMatches } from './useBetterMatches';

interface ProductAnalysisProps {
  product: ProductSummary;
  label: LabelAnalysis;
  onScrollToView: (view: HostInstance) => void;
}

/** The label's sections, with the actions and better matches that need a catalog product. */
export function ProductAnalysis({ product, label, onScrollToView }: ProductAnalysisProps) {
  const { navigate } = useNavigation();
  const matchLevel = useProductScore(product)?.matchLevel;
  const betterMatches = useBetterMatches(product);
  const betterMatchesRef = useRef<HostInstance>(null);
  const matchCount = betterMatches.products.length;
  const isUnsuitable = matchLevel === 'poor' || matchLevel === 'avoid';

  const scoreIngredients = useMemberAction('scan', () =>
    navigate('Scan', {
      mode: 'ingredients',
      barcode: product.barcode ?? undefined,
      productId: product.id,
      productName: product.name,
    }),
  );

  function showBetterMatches() {
    if (betterMatchesRef.current) onScrollToView(betterMatchesRef.current);
  }

  return (
    <>
      <LabelAnalysisSections
        label={label}
        belowScore={<FavoriteNoteCard productId={product.id} />}
        scoreAction={
          isUnsuitable && matchCount > 0
            ? { label: copy.showBetterMatches(matchCount), onPress: showBetterMatches }
            : undefined
        }
        unscoredAction={{
          label: copy.scoreIngredients,
          icon: CameraIcon,
          onPress: scoreIngredients,
        }}
      />
      <BetterMatchesSection ref={betterMatchesRef} betterMatches={betterMatches} />
    </>
  );
}
