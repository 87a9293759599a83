import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NetworkError } from '@/api/errors';
import type { ProductSummary } from '@/api/schema';
import { RetryNotice } from '@/components/loading/RetryNotice';
import { describeProduct } from '@/components/product/describeProduct';
import { ProductImage } from '@/components/product/ProductImage';
import { ScoreBadge } from '@/components/product/ScoreBadge';
import { Badge } from '@/components/ui/Badge';
import { DividedList } from '@/components/ui/Divider';
import { joinLabels } from '@/components/ui/joinLabels';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { categoryLabels } from '@/copy/catalog';
import { productPickerCopy as copy } from '@/copy/productPicker';
import { searchFavorites } from '@/domain/favorites/searchFavorites';
import { useFavorites } from '@/store/favorites';
import { useProductSearch, type ProductSearch } from '@/store/productSearch';
import { useProductScore } from '@/store/scores';
import { useDebouncedValue } from '@/store/useDebouncedValue';
import { spacing } from '@/theme/layout';

import { ProductSearchField } from './ProductSearchField';

/** A sheet does not virtualize its rows. Typing reaches the other favorites. */
const MAX_FAVORITE_COUNT = 20;
const IMAGE_SIZE = 52;
const SKELETON_ROW_COUNT = 4;

interface ProductPickerSheetProps extends ProductPickerProps {
  visible: boolean;
  onClose: () => void;
}

interface ProductPickerProps {
  onSelect: (product: ProductSummary) => void;
  /** These products are marked as added and cannot be selected. */
  addedProductIds?: readonly string[];
}

/** Picks one product from the favorites or the catalog, and closes on the pick. */
export function ProductPickerSheet({
  visible,
  onClose,
  onSelect,
  ...props
}: ProductPickerSheetProps) {
  function selectProduct(product: ProductSummary) {
    onClose();
    onSelect(product);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={copy.title}>
      <ProductPicker {...props} onSelect={selectProduct} />
    </Sheet>
  );
}

function ProductPicker({ onSelect, addedProductIds = [] }: ProductPickerProps) {
  const [text, setText] = useState('');
  const search = useProductSearch(useDebouncedValue(text.trim()));
  const favorites = searchFavorites(useFavorites(), text)
    .map(({ product }) => product)
    .sort((first, second) => first.name.localeCompare(second.name))
    .slice(0, MAX_FAVORITE_COUNT);
  const favoriteIds = new Set(favorites.map(({ id }) => id));
  const groups = [
    { title: copy.favorites, products: favorites },
    {
      title: copy.suggestions,
      products: search.data?.products.filter(({ id }) => !favoriteIds.has(id)) ?? [],
    },
  ].filter(({ products }) => products.length > 0);
  // The sheet is as tall as its content, so fewer results would move the field during typing.
  const minHeight = useWindowDimensions().height * 0.8;

  return (
    <View style={[styles.picker, { minHeight }]}>
      <ProductSearchField value={text} onChangeText={setText} />
      {groups.map(({ title, products }) => (
        <View key={title}>
          <SectionHeader variant="overline" title={title} />
          <DividedList>
            {products.map((product) => (
              <ProductOption
                key={product.id}
                product={product}
                isAdded={addedProductIds.includes(product.id)}
                onPress={() => onSelect(product)}
              />
            ))}
          </DividedList>
        </View>
      ))}
      <SearchStatus search={search} hasResults={groups.length > 0} />
    </View>
  );
}

interface ProductOptionProps {
  product: ProductSummary;
  isAdded: boolean;
  onPress: () => void;
}

function ProductOption({ product, isAdded, onPress }: ProductOptionProps) {
  const score = useProductScore(product) ?? undefined;
  const scoreBadge = score && <ScoreBadge compact score={score} />;
  return (
    <ListRow
      aria-label={joinLabels(describeProduct(product, score), isAdded && copy.alreadyAdded)}
      title={product.name}
      maxTitleLineCount={2}
      subtitle={`${product.brand} · ${categoryLabels[product.category]}`}
      leading={<ProductImage product={product} size={IMAGE_SIZE} />}
      trailing={isAdded ? <Badge tone="grey" label={copy.alreadyAdded} /> : scoreBadge}
      disabled={isAdded}
      haptic="selection"
      onPress={onPress}
    />
  );
}

function SearchStatus({ search, hasResults }: { search: ProductSearch; hasResults: boolean }) {
  if (search.isLoadingError) {
    return search.error instanceof NetworkError ? (
      <Notice variant="offline" message={copy.offline} />
    ) : (
      <RetryNotice title={copy.searchFailed} error={search.error} onRetry={search.refetch} />
    );
  }
  if (search.isPending) {
    return (
      <SkeletonGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Skeleton key={index} height={IMAGE_SIZE} />
        ))}
      </SkeletonGroup>
    );
  }
  if (hasResults && !search.hasNextPage) return null;
  return (
    <Text variant="small" color="secondary" align="center">
      {hasResults ? copy.moreResults : copy.noMatch}
    </Text>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.lg },
});
