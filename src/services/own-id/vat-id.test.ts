import fc from 'fast-check';

import { findVatIdProblem } from './vat-id';

it.each([
  '00990000010',
  'IT00990000028',
  'it 009 900 000 10',
  'DE123456789',
  'SM00123',
  'FRXX123456789',
])('accepts "%s"', (input) => {
  expect(findVatIdProblem(input)).toBeNull();
});

it.each([
  ['too few digits', '0099000001'],
  ['too many digits', 'IT009900000100'],
  ['a letter among the digits', 'IT0099000O010'],
  ['only zeros', '00000000000'],
  ['a personal tax code', 'RSSMRA80A01H501U'],
  ['a word', 'ciao'],
])('reports the format of %s', (_description, input) => {
  expect(findVatIdProblem(input)).toBe('format');
});

it('detects any single mistyped digit', () => {
  const validDigits = '00990000028';
  fc.assert(
    fc.property(fc.nat(10), fc.integer({ min: 1, max: 9 }), (index, offset) => {
      const digits = [...validDigits];
      digits[index] = String((Number(digits[index]) + offset) % 10);

      expect(findVatIdProblem(digits.join(''))).toBe('check-digit');
    }),
    { seed: 1 },
  );
});
