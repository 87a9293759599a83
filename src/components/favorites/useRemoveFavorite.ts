import { useStores } from '@/AppProvider';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { commonCopy } from '@/copy/common';
import { favoritesCopy } from '@/copy/favorites';

/** Returns a function that removes a favorite and offers to undo that. It never rejects. */
export function useRemoveFavorite(): (productId: string) => Promise<void> {
  const { favorites } = useStores();
  const showToast = useToast();
  const showError = useErrorToast();

  async function removeWithUndo(productId: string) {
    const favorite = await favorites.removeFavorite(productId);
    if (!favorite) return;
    const restoreFavorite = () => void favorites.saveFavorite(favorite).catch(showError);
    showToast({
      message: favoritesCopy.removed,
      action: { label: commonCopy.undo, onPress: restoreFavorite },
    });
  }

  return (productId) => removeWithUndo(productId).catch(showError);
}
