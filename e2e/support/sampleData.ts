import sampleProducts from '../../dev/sample-products.json';
import testLogins from '../../dev/test-logins.json';

export const TEST_LOGINS = testLogins;

export function getSampleProduct(key: string) {
  const product = sampleProducts.find((sampleProduct) => sampleProduct.key === key);
  if (!product) throw new Error(`dev/sample-products.json has no product with key ${key}`);
  return product;
}
