import fc from 'fast-check';

import { nodeCrypto as crypto } from '../../../../dev/node/crypto';
import { compareSafetyNumber, computeSafetyNumber } from './safetyNumber';

const first = { userId: 'first', accountKey: Uint8Array.of(1) };
const second = { userId: 'second', accountKey: Uint8Array.of(2) };
const expected = computeSafetyNumber(crypto, first, second);
const afterKeyChange = computeSafetyNumber(crypto, first, {
  ...second,
  accountKey: Uint8Array.of(3),
});
const groups = expected.digits.match(/\d{5}/g)!;

it('gives both users the same 60 digits', () => {
  expect(expected.digits).toMatch(/^\d{60}$/);
  expect(computeSafetyNumber(crypto, second, first)).toEqual(expected);
});

it.each([
  ['the QR code', expected.qrPayload, 'match'],
  ['spaces and line breaks', ` ${groups.join(' \n')} `, 'match'],
  ['dashes', groups.join('–'), 'match'],
  ['surrounding text', `Safety number 2 of 3: ${groups.join(' ')}.`, 'match'],
  [
    'Arabic-Indic digits',
    expected.digits.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[+digit]!),
    'match',
  ],
  ['the digits of another key', afterKeyChange.digits, 'mismatch'],
  ['the QR code of another key', afterKeyChange.qrPayload, 'mismatch'],
  ['59 digits', expected.digits.slice(1), 'malformed'],
  ['61 digits', `${expected.digits}0`, 'malformed'],
  ['a truncated QR code', expected.qrPayload.slice(0, -1), 'malformed'],
])('compares %s', (_name, input, expectedResult) => {
  expect(compareSafetyNumber(expected, input)).toBe(expectedResult);
});

it('reports arbitrary text as malformed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (input) =>
      expect(compareSafetyNumber(expected, input)).toBe('malformed'),
    ),
    { seed: 1 },
  );
});
