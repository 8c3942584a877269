import { isPairingCode, parsePairingQr } from './pairingCode';

const DEVICE_ID = '0b9f4a52-6f0e-4c57-9d0a-3c1e8f7b2a64';

it('reads the device id and the code from a pairing QR code', () => {
  expect(parsePairingQr(`conclave-room:1:${DEVICE_ID}:ABCD2345\n`)).toEqual({
    device_id: DEVICE_ID,
    code: 'ABCD2345',
  });
});

it.each([
  '',
  'ABCD2345',
  'https://agency.example/menu',
  'conclave-room:1:not-a-uuid:ABCD2345',
  `conclave-room:2:${DEVICE_ID}:ABCD2345`,
])('rejects the QR content %j', (content) => {
  expect(parsePairingQr(content)).toBeNull();
});

it.each([
  ['ABCD2345', true],
  [' abcd – 2345 ', true],
  ['ＡＢＣＤ２３４５', true],
  ['ABCD-234', false],
  ['ABCD-23456', false],
])('classifies the typed code %j as %s', (input, expectedResult) => {
  expect(isPairingCode(input)).toBe(expectedResult);
});
