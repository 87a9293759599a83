import { fireEvent, render, screen } from '@testing-library/react-native';

import { ImageBaseUrlContext, ProductImage } from '@/components/product/ProductImage';

const QUERY_OPTIONS = { includeHiddenElements: true };

function createImage(imageUrl: string) {
  return <ProductImage product={{ brand: 'Honey Root', category: 'cream', imageUrl }} size={80} />;
}

function failPhotoLoad() {
  const photo = screen.getByTestId('product-photo', QUERY_OPTIONS);
  return fireEvent(photo, 'error', { nativeEvent: { error: 'HTTP 404' } });
}

test('draws the container when the photo fails to load', async () => {
  await render(createImage('https://example.com/missing.jpg'));

  await failPhotoLoad();

  expect(screen.getByTestId('product-container', QUERY_OPTIONS)).toBeOnTheScreen();
});

test('loads the next photo when recycled after a failure', async () => {
  await render(createImage('https://example.com/missing.jpg'));
  await failPhotoLoad();

  await screen.rerender(createImage('https://example.com/other.jpg'));

  expect(screen.getByTestId('product-photo', QUERY_OPTIONS)).toBeOnTheScreen();
});

test('resolves a relative imageUrl against the base URL', async () => {
  await render(
    <ImageBaseUrlContext value="https://example.com/api">
      {createImage('/media/1/public')}
    </ImageBaseUrlContext>,
  );

  expect(screen.getByTestId('product-photo', QUERY_OPTIONS)).toHaveProp('source', [
    { uri: 'https://example.com/api/media/1/public' },
  ]);
});
