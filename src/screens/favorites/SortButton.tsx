import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { favoritesCopy as copy, favoriteSortCopy } from '@/copy/favorites';
import { FAVORITE_SORT_ORDERS } from '@/domain/favorites/sortFavorites';

const ICONS = { score: GaugeIcon, date: CalendarBlankIcon, name: TextAaIcon, rating: StarIcon };
const OPTIONS = FAVORITE_SORT_ORDERS.map((value) => ({
  value,
  icon: ICONS[value],
  ...favoriteSortCopy[value],
}));

export function SortButton() {
  const { state, updateValue } = useStores().favorites.sortOrder;
  const sortOrder = useStore(state);
  const [isOpen, setIsOpen] = useState(false);
  const showError = useErrorToast();

  return (
    <>
      <IconButton
        icon={ArrowsDownUpIcon}
        aria-label={copy.describeSort(favoriteSortCopy[sortOrder].label)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={copy.sortTitle}
        options={OPTIONS}
        value={sortOrder}
        onChange={(value) => void updateValue(() => value).catch(showError)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
