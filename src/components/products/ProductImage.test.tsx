import { expect, it } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createProductSummary } from '@test/products';
import { ProductImage } from './ProductImage';

const HIDDEN = { includeHiddenElements: true };

const createImage = (imageUrl: string | null) => (
  <ProductImage product={createProductSummary({ imageUrl })} size={64} />
);
const queryArtwork = () => screen.queryByTestId('product-artwork', HIDDEN);
const sendPhotoEvent = (name: 'load' | 'error') =>
  fireEvent(screen.getByTestId('product-photo', HIDDEN), name, { nativeEvent: {} });

it('shows the artwork for a product with no photo', () => {
  render(createImage(null));

  expect(queryArtwork()).not.toBeNull();
});

it.each([
  ['/product-images/1', 'http://localhost/product-images/1'],
  ['https://example.com/a.jpg', 'https://example.com/a.jpg'],
])('loads the image %s from %s', (imageUrl, uri) => {
  render(createImage(imageUrl));

  expect(screen.getByTestId('product-photo', HIDDEN)).toHaveProp('source', [{ uri }]);
});

it('keeps the artwork when the photo fails', () => {
  render(createImage('https://example.com/a.jpg'));

  sendPhotoEvent('error');

  expect(queryArtwork()).not.toBeNull();
});

it('replaces the artwork once the photo has loaded', () => {
  render(createImage('https://example.com/a.jpg'));

  sendPhotoEvent('load');

  expect(queryArtwork()).toBeNull();
});

it('shows the artwork again when the component is reused for another product', () => {
  render(createImage('https://example.com/a.jpg'));
  sendPhotoEvent('load');

  screen.rerender(createImage('https://example.com/b.jpg'));

  expect(queryArtwork()).not.toBeNull();
});
