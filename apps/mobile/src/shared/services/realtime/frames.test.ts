import fc from 'fast-check';

import { decodeFrame, encodeFrame, MAX_FRAME_BYTES } from './frames';

function encodeFrameOfSize(byteCount: number) {
  const overheadBytes = encodeFrame('heartbeat', { padding: '' }).length;
  return encodeFrame('heartbeat', { padding: 'a'.repeat(byteCount - overheadBytes) });
}

it('decodes arbitrary text and JSON as null', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(decodeFrame(text)).toBeNull();
    }),
    { seed: 1 },
  );
});

it('encodes a frame at the size limit', () => {
  expect(encodeFrameOfSize(MAX_FRAME_BYTES)).toHaveLength(1024 * 1024);
});

it('refuses a frame one byte over the size limit', () => {
  expect(() => encodeFrameOfSize(MAX_FRAME_BYTES + 1)).toThrow('at most 1048576 bytes');
});
