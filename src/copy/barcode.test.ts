import { formatBarcode } from './barcode';

test.each([
  ['EAN-13', '2990000000019', '2 990000 000019'],
  ['UPC-A', '0412345678903', '4 12345 67890 3'],
  ['EAN-8', '20123451', '2012 3451'],
])('groups the digits of %s as printed', (_format, barcode, expectedText) => {
  expect(formatBarcode(barcode)).toBe(expectedText);
});
