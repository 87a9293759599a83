import * as fc from 'fast-check';

import { convertLength, parseLength } from './length';

test.each([
  ['21.5', 21.5],
  ['21,5', 21.5],
  [' 21 ', 21],
  ['21.', 21],
  ['.5', 0.5],
  ['0', 0],
  ['300', 300],
  ['２１', 21],
  ['215 mm', 21.5],
  ['8"', 20.32],
  ['8”', 20.32],
  ['8″', 20.32],
  ["8''", 20.32],
  ['8 in.', 20.32],
  ['8 1/2 Inches', 21.59],
])('reads %j as %f cm for a member who uses centimeters', (text, lengthCm) => {
  expect(parseLength(text, 'cm')).toMatchObject({ isValid: true, lengthCm });
});

test.each([
  ['8.5', 21.59],
  ['8,5', 21.59],
  ['8 1/2', 21.59],
  ['8-1/2', 21.59],
  ['8½', 21.59],
  ['8 ½"', 21.59],
  ['3/4', 1.905],
  ['21 cm', 21],
  ['21CM', 21],
  ['21,5\u00a0centimetres', 21.5],
])('reads %j as %f cm for a member who uses inches', (text, lengthCm) => {
  expect(parseLength(text, 'in')).toMatchObject({ isValid: true, lengthCm });
});

test('reads blank text as no length', () => {
  expect(parseLength('  ', 'cm')).toMatchObject({ isValid: true, lengthCm: null });
});

test.each([
  'abc',
  'cm',
  '.',
  '21.5.1',
  '21 5',
  '20-22',
  '1,000',
  '1e2',
  '0x10',
  '81/2',
  '1/0',
  '0/0',
  '21 kg',
])('refuses %j as not numeric', (text) => {
  expect(parseLength(text, 'cm')).toEqual({ isValid: false, error: 'notNumeric' });
});

test('refuses a negative length', () => {
  expect(parseLength('-3', 'cm')).toEqual({ isValid: false, error: 'negative' });
});

test('applies the maximum after converting to centimeters', () => {
  expect(parseLength('119', 'in')).toEqual({ isValid: false, error: 'tooLong' });
});

test('shows any length that is typed in hundredths of an inch unchanged', () => {
  const property = fc.property(fc.integer({ min: 0, max: 11_811 }), (hundredthCount) => {
    const inches = hundredthCount / 100;
    const result = parseLength(String(inches), 'in');

    expect(result.isValid && convertLength(result.lengthCm ?? NaN, 'in')).toBe(inches);
  });

  fc.assert(property, { seed: 1 });
});
