import fc from 'fast-check';

import {
  decodeBase64,
  encodeBase64,
  encodeTuple,
  parseWithBytes,
  stringifyWithBytes,
  TupleReader,
} from './encoding';

it('reads back the fields of a tuple', () => {
  const property = fc.property(
    fc.uint8Array(),
    fc.string({ unit: 'grapheme' }),
    fc.maxSafeNat(),
    (...fields) => {
      const reader = new TupleReader(encodeTuple(fields));

      expect([reader.readBytes(), reader.readString(), reader.readInteger()]).toEqual(fields);
      expect(reader.hasNext()).toBe(false);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('encodes field boundaries', () => {
  expect(encodeTuple(['ab', 'c'])).not.toEqual(encodeTuple(['a', 'bc']));
});

it('refuses a truncated field', () => {
  expect(() => new TupleReader(encodeTuple(['abc']).subarray(0, -1)).readBytes()).toThrow(
    RangeError,
  );
});

it.each([0, 1, 8192, 8193])('converts %i bytes to standard base64 and back', (length) => {
  const bytes = Uint8Array.from({ length }, (_, index) => index * 7);

  expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
  expect(decodeBase64(encodeBase64(bytes))).toEqual(bytes);
});

it('keeps nested byte arrays in JSON', () => {
  const value = { keys: [{ key: Uint8Array.of(1, 2) }], text: '$bytes', empty: null };

  expect(parseWithBytes(stringifyWithBytes(value))).toEqual(value);
});
