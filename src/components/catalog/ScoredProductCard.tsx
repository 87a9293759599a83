import type { ComponentProps } from 'react';

import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { ProductCard } from '@/components/product/ProductCard';
import { formatViolationLabel } from '@/copy/avoidWarnings';
import { explainScore } from '@/domain/score/explainScore';
import { useProductScore, useScoringModel } from '@/store/scores';

import { useOpenProduct } from './useOpenProduct';

type ProductCardProps = ComponentProps<typeof ProductCard>;

/** A ProductCard with the member's score, avoid warning and heart, which opens Product detail. */
export function ScoredProductCard({
  product,
  ...props
}: Pick<ProductCardProps, 'product'> & Partial<ProductCardProps>) {
  const score = useProductScore(product);
  const model = useScoringModel();
  const openProduct = useOpenProduct();
  const violations = model && score?.isAvoided ? explainScore(product.label, model).violations : [];
  return (
    <ProductCard
      product={product}
      score={score ?? undefined}
      warning={violations.map(formatViolationLabel).join(' · ')}
      onPress={() => openProduct(product.id)}
      trailingAction={<FavoriteButton product={product} />}
      {...props}
    />
  );
}
