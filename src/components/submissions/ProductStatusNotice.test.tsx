import { screen } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createProduct } from '@test/factories/products';
import { createSubmission } from '@test/factories/submissions';
import { renderWithApp } from '@test/renderWithApp';

import { ProductStatusNotice } from './ProductStatusNotice';

test('gives the submitter the reason for a rejection', async () => {
  const product = createProduct({ status: 'rejected' });
  const submission = createSubmission({ status: 'rejected', rejectReason: 'Blurred.' }, product);
  const context = await createTestContext({ routes: { 'GET /submissions': () => [submission] } });

  await renderWithApp(<ProductStatusNotice product={product} />, context);

  expect(screen.getByText('Blurred.')).toBeOnTheScreen();
});

test('offers no resubmission of another member’s product', async () => {
  const product = createProduct({ status: 'rejected' });

  await renderWithApp(<ProductStatusNotice product={product} />, await createTestContext());

  expect(screen.getByText('Not accepted')).toBeOnTheScreen();
  expect(screen.queryByText('Fix and resubmit')).not.toBeOnTheScreen();
});
