import { z } from 'zod';
import { useStore } from 'zustand';

import { unwrapData } from '@/api/client';
import { productSummarySchema } from '@/api/recordSchemas';
import type { Favorite, ProductSummary } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { favoritesCopy } from '@/copy/favorites';
import { FAVORITE_SORT_ORDERS, type FavoriteSortOrder } from '@/domain/favorites/sortFavorites';
import type { AccountScope } from '@/sync/accountScope';

const favoriteSchema = z.object({
  product: productSummarySchema,
  note: z.string(),
  createdAt: z.string(),
}) satisfies z.ZodType<Favorite>;

export function createFavoritesStore({ api, addCollection, addLocalStore }: AccountScope) {
  const collection = addCollection<Favorite>({
    name: 'favorites',
    version: 1,
    schema: favoriteSchema,
    getId: ({ product }) => product.id,
    describeRecord: ({ product }) => favoritesCopy.describeChange(product.name),
    fetchRecords: () => unwrapData(api.GET('/favorites')),
    async sendSave(favorite) {
      const { product, ...body } = favorite;
      const params = { path: { productId: product.id } };
      await api.PUT('/favorites/{productId}', { params, body });
      return favorite;
    },
    sendDelete: ({ product }) =>
      api.DELETE('/favorites/{productId}', { params: { path: { productId: product.id } } }),
  });
  const sortOrder = addLocalStore<FavoriteSortOrder>({
    name: 'favoriteSortOrder',
    version: 1,
    schema: z.enum(FAVORITE_SORT_ORDERS),
    initialValue: 'score',
  });
  const removedNotesByProductId = new Map<string, string>();

  return {
    state: collection.state,
    sortOrder,
    refreshFavorites: collection.refreshRecords,
    saveFavorite: collection.saveRecord,

    /** Keeps an existing favorite. A product that was removed since launch gets its note back. */
    async addFavorite(product: ProductSummary) {
      // Right after sign-in the server may hold this favorite, whose note a save would overwrite.
      if (!collection.state.getState().isLoaded) await collection.refreshRecords();
      if (collection.getRecord(product.id)) return;
      const note = removedNotesByProductId.get(product.id) ?? '';
      await collection.saveRecord({ product, note, createdAt: new Date().toISOString() });
    },

    /** Returns the removed favorite, if there was one. Passing it to `saveFavorite` restores it. */
    async removeFavorite(productId: string): Promise<Favorite | undefined> {
      const favorite = collection.getRecord(productId);
      if (favorite) removedNotesByProductId.set(productId, favorite.note);
      await collection.deleteRecord(productId);
      return favorite;
    },
  };
}

export type FavoritesStore = ReturnType<typeof createFavoritesStore>;

/** Returns the favorites in no particular order. A guest has none. */
export function useFavorites(): readonly Favorite[] {
  return useStore(useStores().favorites.state, (state) => state.records);
}

export function useFavorite(productId: string): Favorite | undefined {
  return useStore(useStores().favorites.state, (state) => state.entries.get(productId)?.record);
}
