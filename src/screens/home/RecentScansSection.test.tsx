import { screen } from '@testing-library/react-native';

import type { Product } from '@/api/schema';
import { createTestContext } from '@test/createTestContext';
import { createBarcode, createProduct } from '@test/factories/products';
import { renderWithApp } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { RecentScansSection } from './RecentScansSection';

async function renderAfterScan(barcode: string, products: Product[] = []) {
  const context = await createTestContext({ products });
  await context.getStores().recentScans.lookUpBarcode(barcode);
  return renderWithApp(<RecentScansSection />, context);
}

test('is hidden before the first scan', async () => {
  await renderWithApp(<RecentScansSection />, await createTestContext());

  expect(screen.queryByText('Recent scans')).not.toBeOnTheScreen();
});

test('opens a scanned product', async () => {
  const barcode = createBarcode();
  const product = createProduct({ name: 'Twist Cream', barcode });
  const { onNavigate } = await renderAfterScan(barcode, [product]);

  await pressButton(/^Twist Cream/);

  expect(onNavigate).toHaveBeenCalledWith('Product', { productId: product.id });
});

test('opens the ingredient scanner for an unknown barcode', async () => {
  const barcode = createBarcode();
  const { onNavigate } = await renderAfterScan(barcode);

  await pressButton(/New to us/);

  expect(onNavigate).toHaveBeenCalledWith('Scan', { mode: 'ingredients', barcode });
});
