import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import type { AccessibilityActionEvent } from 'react-native';
import { useStore } from 'zustand';

import type { Favorite } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { ScoredProductCard } from '@/components/catalog/ScoredProductCard';
import { useRemoveFavorite } from '@/components/favorites/useRemoveFavorite';
import { listSyncBadges } from '@/components/sync/syncBadges';
import type { BadgeProps } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { favoriteNoteCopy as noteCopy, favoritesCopy as copy } from '@/copy/favorites';
import { useIsOnline } from '@/store/syncStatus';
import { colors } from '@/theme/colors';

import { SwipeToRemove } from './SwipeToRemove';

const ROUTINE_BADGE: BadgeProps = { label: copy.inRoutine };

interface FavoriteRowProps {
  favorite: Favorite;
  isInRoutine: boolean;
  onEditNote: (favorite: Favorite) => void;
}

export function FavoriteRow({ favorite, isInRoutine, onEditNote }: FavoriteRowProps) {
  const { product, note } = favorite;
  const removeFavorite = useRemoveFavorite();
  const syncBadges = useSyncBadges(favorite);
  const noteLabel = note ? noteCopy.edit : noteCopy.add;

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'editNote') onEditNote(favorite);
    if (nativeEvent.actionName === 'remove') void removeFavorite(product.id);
  }

  return (
    <SwipeToRemove onRemove={() => removeFavorite(product.id)}>
      <ScoredProductCard
        product={product}
        badges={[...(isInRoutine ? [ROUTINE_BADGE] : []), ...syncBadges]}
        caption={note && noteCopy.formatNote(note)}
        accessibilityActions={[
          { name: 'editNote', label: noteLabel },
          { name: 'remove', label: copy.removeAction },
        ]}
        onAccessibilityAction={runAccessibilityAction}
        secondaryAction={
          <IconButton
            variant="plain"
            icon={NotePencilIcon}
            iconColor={colors.textSecondary}
            aria-label={noteCopy.describeAction(noteLabel, product.name)}
            onPress={() => onEditNote(favorite)}
          />
        }
      />
    </SwipeToRemove>
  );
}

/** A waiting change is marked only while offline, so that a normal save does not flicker. */
function useSyncBadges({ product }: Favorite): BadgeProps[] {
  const { state } = useStores().favorites;
  const entry = useStore(state, ({ entries }) => entries.get(product.id));
  const isOnline = useIsOnline();
  return entry && (entry.status === 'failed' || !isOnline) ? listSyncBadges(entry) : [];
}
