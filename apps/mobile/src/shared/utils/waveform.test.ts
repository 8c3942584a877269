import { resampleWaveform, toAmplitude } from './waveform';

it.each([
  [-160, 0],
  [-25, 0.5],
  [3, 1],
  [undefined, 0],
])('toAmplitude(%s) is %d', (decibels, expected) => expect(toAmplitude(decibels)).toBe(expected));

it.each([
  [
    [0.1, 0.9, 0.4, 0.2],
    [0.9, 0.4],
  ],
  [[0.3], [0.3, 0.3]],
  [[], [0, 0]],
])('resampleWaveform(%j, 2) is %j', (amplitudes, expected) =>
  expect(resampleWaveform(amplitudes, 2)).toEqual(expected),
);
