import type { ReactNode } from 'react';

import type { ProductReference } from '@/api/schema';
import { ProductImage } from '@/components/product/ProductImage';
import { ListRow } from '@/components/ui/ListRow';

interface ProductRowProps {
  product: ProductReference;
  onPress?: () => void;
  trailing?: ReactNode;
}

export function ProductRow({ product, ...props }: ProductRowProps) {
  return (
    <ListRow
      {...props}
      title={product.name}
      maxTitleLineCount={3}
      subtitle={product.brand}
      leading={<ProductImage product={product} size={46} />}
    />
  );
}
