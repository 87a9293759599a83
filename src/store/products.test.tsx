import { waitFor } from '@testing-library/react-native';

import { NetworkError } from '@/api/errors';
import { createTestContext, restartContext } from '@test/createTestContext';
import { createProduct } from '@test/factories/products';
import { createErrorResponse } from '@test/fakeApi';
import { renderAppHook } from '@test/renderAppHook';

import { useProduct } from './products';

const PRODUCT_ROUTE = 'GET /products/{productId}';

async function restartWithCachedProduct() {
  const product = createProduct();
  const context = await createTestContext({ products: [product] });
  await context.getStores().products.findByBarcode(product.barcode!);
  return { product, context: await restartContext(context) };
}

test('makes no second request after a barcode lookup', async () => {
  const product = createProduct();
  const context = await createTestContext({ products: [product] });
  await context.getStores().recentScans.lookUpBarcode(product.barcode!);

  const { result } = await renderAppHook(() => useProduct(product.id), context);

  expect(result.current.product).toEqual(product);
  expect(context.queryClient.isFetching()).toBe(0);
  expect(context.fakeApi.getRequests(PRODUCT_ROUTE)).toEqual([]);
});

test('shows the cached product, then the refreshed one', async () => {
  const { product, context } = await restartWithCachedProduct();
  context.fakeApi.setProduct({ ...product, name: 'New formula' });
  const sendResponse = context.fakeApi.delayNextResponse(PRODUCT_ROUTE);

  const { result } = await renderAppHook(() => useProduct(product.id), context);

  await waitFor(() => expect(result.current.product).toEqual(product));
  sendResponse();
  await waitFor(() => expect(result.current.product?.name).toBe('New formula'));
});

test('shows a cached product offline without an error', async () => {
  const { product, context } = await restartWithCachedProduct();
  context.setOnline(false);

  const { result } = await renderAppHook(() => useProduct(product.id), context);

  await waitFor(() => expect(context.queryClient.isFetching()).toBe(0));
  await waitFor(() => expect(result.current).toMatchObject({ product, error: null }));
});

test('gives the error for an uncached product offline', async () => {
  const context = await createTestContext({ status: 'guest' });
  context.setOnline(false);

  const { result } = await renderAppHook(() => useProduct('uncached'), context);

  await waitFor(() => expect(result.current.error).toBeInstanceOf(NetworkError));
});

test('stops showing a cached product that the server has removed', async () => {
  const { product, context } = await restartWithCachedProduct();
  context.fakeApi.handleOnce(PRODUCT_ROUTE, () => createErrorResponse(404, 'not-found'));

  const { result } = await renderAppHook(() => useProduct(product.id), context);

  await waitFor(() =>
    expect(result.current).toMatchObject({ product: null, error: { status: 404 } }),
  );
});
