import { z } from 'zod';

import { productSchema } from '@/api/recordSchemas';
import type { Product } from '@/api/schema';
import { createMutex } from '@/storage/mutex';
import { ignoreStorageError } from '@/storage/namespace';
import { openTable } from '@/storage/table';
import type { AccountScope } from '@/sync/accountScope';

export const MAX_CACHED_PRODUCT_COUNT = 200;

/** The most recently viewed products. Only their index is read at launch. */
export function createProductCache({ namespace, addLocalStore }: AccountScope) {
  const table = openTable<Product>(namespace, {
    name: 'products',
    version: 1,
    schema: productSchema,
    isEvictable: true,
  });
  // Most recent first.
  const index = addLocalStore({
    name: 'productIndex',
    version: 1,
    schema: z.array(productSchema.pick({ id: true, barcode: true, status: true })),
    initialValue: [],
  });
  const runExclusive = createMutex();

  const runWrite = (write: () => Promise<void>) => runExclusive(write).catch(ignoreStorageError);
  const getOtherEntries = (id: string) => index.state.getState().filter((entry) => entry.id !== id);

  async function moveToFront(product: Product) {
    const entries = [product, ...getOtherEntries(product.id)];
    await table.removeRecords(entries.slice(MAX_CACHED_PRODUCT_COUNT).map(({ id }) => id));
    await index.updateValue(() => entries.slice(0, MAX_CACHED_PRODUCT_COUNT));
  }

  return {
    /** A rejected submission no longer owns its barcode. */
    findProductId: (barcode: string) =>
      index.state
        .getState()
        .find((entry) => entry.barcode === barcode && entry.status !== 'rejected')?.id,

    /** Does not count as a view of any product. */
    listProducts: table.readAllRecords,

    /** Counts as a view of the product. */
    async readProduct(id: string): Promise<Product | undefined> {
      const product = await table.readRecord(id);
      if (product) void runWrite(() => moveToFront(product));
      return product;
    },

    writeProduct: (product: Product) =>
      runWrite(async () => {
        await moveToFront(product);
        await table.writeRecord(product.id, product);
      }),

    removeProduct: (id: string) =>
      runWrite(async () => {
        await table.removeRecords([id]);
        await index.updateValue(() => getOtherEntries(id));
      }),
  };
}
