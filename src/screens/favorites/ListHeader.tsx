import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { StyleSheet, View } from 'react-native';

import { ProfilePrompt } from '@/components/profile/ProfilePrompt';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { favoriteFilterLabels, favoritesCopy as copy } from '@/copy/favorites';
import { formatNumber } from '@/copy/format';
import { spacing } from '@/theme/layout';

import { SummaryCard } from './SummaryCard';
import type { FavoritesView } from './useFavoritesView';

interface ListHeaderProps {
  view: FavoritesView;
  /** Shows only the filter chips, which leaves more room for the rows. */
  isCompact: boolean;
}

export function ListHeader({ view, isCompact }: ListHeaderProps) {
  const { allFavorites, groups, setFilter } = view;
  const hasScores = allFavorites.some(({ productScore }) => productScore !== null);
  // The summary card selects the avoided group, so its chip shows only while it is selected.
  const chipGroups = groups.filter(({ filter }) => filter !== 'avoided' || filter === view.filter);

  return (
    <View style={styles.header}>
      {!isCompact && (
        <>
          <ScreenTitle title={copy.title} />
          <SyncNotice />
          <ProfilePrompt />
          {hasScores && (
            <SummaryCard favorites={allFavorites} onShowAvoided={() => setFilter('avoided')} />
          )}
        </>
      )}
      <ChipRow>
        {chipGroups.map(({ filter, favorites }) => (
          <Chip
            key={filter}
            role="radio"
            icon={filter === 'avoided' ? WarningIcon : undefined}
            label={`${favoriteFilterLabels[filter]} ${formatNumber(favorites.length)}`}
            selected={filter === view.filter}
            onPress={() => setFilter(filter)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
