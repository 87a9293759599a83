import { z } from 'zod';
import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import { MAX_COMPARE_COUNT } from '@/domain/comparison';
import type { AccountScope } from '@/sync/accountScope';

/** The ids of the compared products, in column order. They belong to the device, not an account. */
export function createCompareSetStore({ addLocalStore }: AccountScope) {
  const { state, updateValue } = addLocalStore<string[]>({
    name: 'compareSet',
    version: 1,
    schema: z.array(z.string()).max(MAX_COMPARE_COUNT),
    initialValue: [],
    isShared: true,
  });

  return {
    state,

    /** Appends as many of `productIds` as fit, and returns whether the set holds all of them. */
    async addProducts(productIds: readonly string[]): Promise<boolean> {
      await updateValue((currentIds) =>
        [...new Set([...currentIds, ...productIds])].slice(0, MAX_COMPARE_COUNT),
      );
      return productIds.every((id) => state.getState().includes(id));
    },

    removeProducts: (productIds: readonly string[]) =>
      updateValue((currentIds) => currentIds.filter((id) => !productIds.includes(id))),
  };
}

export function useCompareSet(): readonly string[] {
  return useStore(useStores().compareSet.state);
}
