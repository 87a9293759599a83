import { useNavigation } from '@react-navigation/native';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import { StyleSheet } from 'react-native';

import { hasErrorCode, NetworkError } from '@/api/errors';
import { useMemberAction } from '@/components/account/useMemberAction';
import { ProductListSkeleton } from '@/components/product/ProductCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { FadeIn } from '@/components/ui/FadeIn';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getErrorMessage } from '@/copy/errors';
import { searchCopy as copy } from '@/copy/search';
import { parseBarcode } from '@/domain/barcode';
import { useAuth } from '@/store/auth';
import type { ProductSearch } from '@/store/productSearch';
import { spacing } from '@/theme/layout';

interface EmptyResultsProps {
  search: ProductSearch;
  queryText: string;
  hasFilters: boolean;
  onResetFilters: () => void;
}

/** What the list shows without rows: loading, an error, or no match. */
export function EmptyResults({ search, queryText, hasFilters, onResetFilters }: EmptyResultsProps) {
  // A first profile can still be on its way to the server. The search restarts when it arrives.
  const isAwaitingProfile = hasErrorCode(search.error, 'profile-required');
  if (search.isPending || isAwaitingProfile) return <ProductListSkeleton rowCount={5} />;
  if (search.isLoadingError) {
    return <SearchError error={search.error} onRetry={() => void search.refetch()} />;
  }
  if (!hasFilters) return <NoMatch queryText={queryText} />;

  const { title, message, reset } = copy.noFilteredMatch;
  return (
    <EmptyState
      icon={FunnelIcon}
      title={title}
      message={message}
      action={{ label: reset, onPress: onResetFilters }}
    />
  );
}

function SearchError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { navigate } = useNavigation();
  const isMember = useAuth().status === 'member';
  if (!(error instanceof NetworkError)) {
    return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
  }

  const { title, message, openFavorites } = copy.offline;
  const favoritesAction = {
    label: openFavorites,
    onPress: () =>
      navigate('Tabs', { screen: 'MeTab', params: { screen: 'Favorites', initial: false } }),
  };
  return (
    <ErrorState
      offline
      title={title}
      message={message}
      onRetry={onRetry}
      secondaryAction={isMember ? favoritesAction : undefined}
    />
  );
}

function NoMatch({ queryText }: { queryText: string }) {
  const { navigate } = useNavigation();
  const { overline, title, emphasis, message, scan, score, submit } = copy.noMatch;
  const parsedQuery = parseBarcode(queryText);
  const barcode = parsedQuery.isValid ? parsedQuery.barcode : undefined;
  const scanBarcode = useMemberAction('scan', () => navigate('Scan'));
  const scoreIngredients = useMemberAction('scan', () =>
    navigate('Scan', { mode: 'ingredients', barcode }),
  );
  const submitProduct = useMemberAction('submit', () => navigate('SubmitProduct', { barcode }));

  return (
    <FadeIn style={styles.noMatch}>
      <FeatureCard overline={overline} title={title} emphasis={emphasis}>
        <Text variant="small" color="onDarkSecondary">
          {message}
        </Text>
      </FeatureCard>
      <ListCard>
        <ListRow {...scan} icon={BarcodeIcon} onPress={scanBarcode} />
        <ListRow {...score} icon={CameraIcon} onPress={scoreIngredients} />
        <ListRow {...submit} icon={PlusCircleIcon} onPress={submitProduct} />
      </ListCard>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  noMatch: { gap: spacing.md },
});
