import * as fc from 'fast-check';

import { addAvoidTerms, splitAvoidTerms, type AvoidList } from './avoidTerms';

const EMPTY_LIST: AvoidList = { avoid: [], customAvoid: [] };

describe('splitAvoidTerms', () => {
  test.each([
    'coconut, shea',
    ' coconut ,shea, ',
    'coconut; shea.',
    'coconut and shea',
    'coconut, and shea',
    '- coconut\r\n- shea',
    '• coconut • shea',
    '“coconut”, "shea"',
    'coconut\u0000, shea',
  ])('reads %j as two terms', (text) => {
    expect(splitAvoidTerms(text)).toEqual(['coconut', 'shea']);
  });

  test('keeps a comma between digits', () => {
    expect(splitAvoidTerms('1,2-Hexanediol, PEG-8,aloe')).toEqual([
      '1,2-Hexanediol',
      'PEG-8',
      'aloe',
    ]);
  });

  test('collapses the whitespace inside a term', () => {
    expect(splitAvoidTerms('mineral\u00A0 oil')).toEqual(['mineral oil']);
  });
});

describe('addAvoidTerms', () => {
  test('appends new terms', () => {
    expect(addAvoidTerms({ avoid: [], customAvoid: ['Aloe'] }, 'coconut, shea')).toEqual({
      isValid: true,
      avoidList: { avoid: [], customAvoid: ['Aloe', 'coconut', 'shea'] },
    });
  });

  test.each(['açaí oil', 'ACAI OILS', 'oil acai'])('drops %j as a repeat of "Acai oil"', (text) => {
    const avoidList = { avoid: [], customAvoid: ['Acai oil'] };

    expect(addAvoidTerms(avoidList, text)).toEqual({ isValid: true, avoidList });
  });

  test('selects the group that a term names', () => {
    expect(addAvoidTerms({ avoid: ['silicones'], customAvoid: [] }, 'Silicone, sulphates')).toEqual(
      {
        isValid: true,
        avoidList: { avoid: ['silicones', 'sulfates'], customAvoid: [] },
      },
    );
  });

  test('accepts blank text', () => {
    expect(addAvoidTerms(EMPTY_LIST, '  ')).toEqual({ isValid: true, avoidList: EMPTY_LIST });
  });

  test.each([
    ['noWords', '?!'],
    ['tooLong', 'a'.repeat(101)],
    ['tooMany', Array.from({ length: 51 }, (_, index) => `peg ${index}`).join(', ')],
  ])('returns the error %s', (error, text) => {
    expect(addAvoidTerms(EMPTY_LIST, text)).toEqual({ isValid: false, error });
  });

  test('is idempotent', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const result = addAvoidTerms(EMPTY_LIST, text);
      fc.pre(result.isValid);

      expect(addAvoidTerms(result.avoidList, text)).toEqual(result);
    });

    fc.assert(property, { seed: 1 });
  });
});
