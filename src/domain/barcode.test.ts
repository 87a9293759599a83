import { parseBarcode } from './barcode';

test.each([
  ['an EAN-13 code', '4006381333931', '4006381333931'],
  ['an EAN-8 code', '96385074', '96385074'],
  ['a UPC-A code', '036000291452', '0036000291452'],
  ['a UPC-A code reported as EAN-13', '0036000291452', '0036000291452'],
  ['spaces and hyphens', ' 0 36000-29145 2\n', '0036000291452'],
  ['dashes and zero-width spaces', '0–36000\u200b29145—2', '0036000291452'],
  ['full-width digits', '９６３８５０７４', '96385074'],
  ['a typed UPC-E code', '04252614', '0042100005264'],
])('accepts %s', (_, input, barcode) => {
  expect(parseBarcode(input)).toEqual({ isValid: true, barcode });
});

test.each([
  ['01234505', '0012000003455'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('expands the scanned UPC-E code %s to %s', (input, barcode) => {
  expect(parseBarcode(input, { isUpcE: true })).toEqual({ isValid: true, barcode });
});

test.each([
  [' - ', 'empty', 0],
  ['40063813339O1', 'invalidCharacters', 12],
  ['12345', 'invalidLength', 5],
  ['04006381333931', 'invalidLength', 14],
  ['4006381333932', 'invalidCheckDigit', 13],
  ['04252615', 'invalidCheckDigit', 8],
])('refuses "%s" as %s', (input, error, digitCount) => {
  expect(parseBarcode(input)).toEqual({ isValid: false, error, digitCount });
});
