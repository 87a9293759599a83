import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { unwrapData } from '@/api/client';
import { useAppContext } from '@/AppProvider';
import { ProductSearchField } from '@/components/catalog/ProductSearchField';
import { CompareIndicator } from '@/components/compare/CompareIndicator';
import { Screen } from '@/components/ui/Screen';
import { searchCopy as copy } from '@/copy/search';
import type { SearchFilters } from '@/store/productSearch';
import { useDebouncedValue } from '@/store/useDebouncedValue';
import { spacing } from '@/theme/layout';

import { SearchFilterBar } from './SearchFilterBar';
import { SearchResults } from './SearchResults';

export function SearchScreen() {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const queryText = useDebouncedValue(text.trim());
  const productCount = usePublishedProductCount();

  return (
    <Screen
      body="list"
      title={copy.title}
      overline={productCount ? copy.formatCatalogSize(productCount) : copy.overline}
      titleAccessory={<CompareIndicator />}
    >
      <View style={styles.controls}>
        <ProductSearchField value={text} onChangeText={setText} />
        <SearchFilterBar filters={filters} onChange={setFilters} />
      </View>
      <SearchResults
        queryText={queryText}
        filters={filters}
        onResetFilters={() => setFilters({})}
      />
    </Screen>
  );
}

function usePublishedProductCount() {
  const { api } = useAppContext();
  const { data } = useQuery({
    queryKey: ['productCount'],
    queryFn: ({ signal }) => unwrapData(api.GET('/products/count', { signal })),
  });
  return data?.publishedCount;
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
