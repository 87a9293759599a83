import type { HairProfile, ProductSummary } from '@/api/schema';
import { useCompareActions } from '@/components/compare/useCompareActions';
import { ProfilePrompt } from '@/components/profile/ProfilePrompt';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Button } from '@/components/ui/Button';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { commonCopy } from '@/copy/common';
import { compareCopy as copy, describeOutcome } from '@/copy/compare';
import { compareProducts, MIN_COMPARE_COUNT, type ComparisonOutcome } from '@/domain/comparison';
import { useScoringModel } from '@/store/scores';

import { ComparisonTable, ComparisonTableSkeleton } from './ComparisonTable';
import { LeadingIngredientsSection } from './LeadingIngredientsSection';
import { UnavailableProductNotice } from './UnavailableProductNotice';
import { useComparedProducts } from './useComparedProducts';

interface ComparisonProps {
  productIds: readonly string[];
  pickedProducts: readonly ProductSummary[];
  onAdd: () => void;
}

export function Comparison({ productIds, pickedProducts, onAdd }: ComparisonProps) {
  const { products, unavailableProducts, isLoading } = useComparedProducts(
    productIds,
    pickedProducts,
  );
  const { addProducts, removeProducts } = useCompareActions();
  const model = useScoringModel();
  const showToast = useToast();
  if (isLoading) return <ComparisonTableSkeleton columnCount={productIds.length} />;

  const outcome =
    model && products.length >= MIN_COMPARE_COUNT ? compareProducts(products, model) : null;
  const removeProduct = (productId: string) => removeWithUndo([productId], copy.removed);

  async function removeWithUndo(removedIds: readonly string[], message: string) {
    if (!(await removeProducts(removedIds))) return;
    showToast({
      message,
      action: { label: commonCopy.undo, onPress: () => addProducts(removedIds) },
    });
  }

  return (
    <>
      {products.length > 0 && <OfflineNotice message={copy.offline} />}
      {unavailableProducts.map((product) => (
        <UnavailableProductNotice
          key={product.productId}
          product={product}
          onRemove={removeProduct}
        />
      ))}
      {outcome && model?.profile && <OutcomeCard outcome={outcome} profile={model.profile} />}
      {products.length > 0 && (
        <>
          <ComparisonTable
            products={products}
            model={model}
            bestProductId={outcome?.kind === 'best' ? outcome.product.id : undefined}
            onAdd={onAdd}
            onRemove={removeProduct}
          />
          <ProfilePrompt />
          {model && <LeadingIngredientsSection products={products} model={model} />}
        </>
      )}
      <Button
        variant="destructiveLink"
        label={copy.clear}
        onPress={() => removeWithUndo(productIds, copy.cleared)}
      />
    </>
  );
}

function OutcomeCard({ outcome, profile }: { outcome: ComparisonOutcome; profile: HairProfile }) {
  const { overline, title, message } = describeOutcome(outcome, profile);
  return (
    <FeatureCard overline={overline} title={title}>
      <Text variant="caption" color="onDarkSecondary">
        {message}
      </Text>
    </FeatureCard>
  );
}
