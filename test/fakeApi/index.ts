import type { Product } from '@/api/schema';

import { createRoutineRoutes } from '../factories/routines';
import { SCORING_RULES } from '../factories/scoringRules';
import { createFakeAccounts } from './accounts';
import { createErrorResponse, createFakeServer } from './server';

export { TEST_PASSWORD } from './accounts';
export { createErrorResponse, type Routes } from './server';

/** An in-memory API with accounts, profiles, products and media. Other routes respond with 404. */
export function createFakeApi() {
  const server = createFakeServer();
  const { routes: accountRoutes, ...accounts } = createFakeAccounts();
  const productsById = new Map<unknown, Product>();
  const mediaIds = new Set<unknown>();

  const createNotFoundResponse = () => createErrorResponse(404, 'not-found');
  const createMedia = (id: unknown) => ({ id, url: `https://media.example.com/${id}?signature=1` });

  server.setRoutes({
    ...accountRoutes,
    ...createRoutineRoutes(),
    'GET /scoring/rules': () => SCORING_RULES,
    'GET /products/{productId}': ({ params }) =>
      productsById.get(params.productId) ?? createNotFoundResponse(),
    'GET /products/barcode/{code}': ({ params }) =>
      [...productsById.values()].find(({ barcode }) => barcode === params.code) ??
      createNotFoundResponse(),
    'POST /media': accounts.requireMember(({ body }) => {
      mediaIds.add(body.id);
      return createMedia(body.id);
    }),
    'GET /media/{mediaId}': accounts.requireMember(({ params }) =>
      mediaIds.has(params.mediaId) ? createMedia(params.mediaId) : createNotFoundResponse(),
    ),
  });

  return {
    ...server,
    ...accounts,
    /** The ids of the uploaded photos. */
    mediaIds,
    setProduct: (product: Product) => void productsById.set(product.id, product),
  };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
