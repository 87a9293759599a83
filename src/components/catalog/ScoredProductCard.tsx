import type { ComponentProps } from 'react';

import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { ProductCard } from '@/components/product/ProductCard';
import { useProductScore } from '@/store/scores';

import { useOpenProduct } from './useOpenProduct';

type ProductCardProps = ComponentProps<typeof ProductCard>;

/** A ProductCard with the member's score and heart, which opens Product detail. */
export function ScoredProductCard({
  product,
  ...props
}: Pick<ProductCardProps, 'product'> & Partial<ProductCardProps>) {
  const score = useProductScore(product);
  const openProduct = useOpenProduct();
  return (
    <ProductCard
      product={product}
      score={score ?? undefined}
      onPress={() => openProduct(product.id)}
      trailingAction={<FavoriteButton product={product} />}
      {...props}
    />
  );
}
