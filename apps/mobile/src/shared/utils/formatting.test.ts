import { initI18n } from '@/i18n';

import { formatDuration, formatFileSize, formatTimecode, formatTimeOrDay, getInitials } from '.';

beforeAll(() => {
  initI18n('en-GB');
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 0, 30) });
});

it.each([
  [new Date(2027, 0, 9, 0, 5), '00:05'],
  [new Date(2027, 0, 8, 23, 55), 'Yesterday'],
  [new Date(2027, 0, 7), 'Thursday'],
  [new Date(2027, 0, 2), '2 Jan'],
  [new Date(2026, 11, 1), '1 Dec 2026'],
])('formatTimeOrDay(%s) is %s', (date, expected) => expect(formatTimeOrDay(date)).toBe(expected));

it.each([
  [42.9, '0:42'],
  [900, '15:00'],
  [3723, '1:02:03'],
])('formatTimecode(%d) is %s', (seconds, expected) =>
  expect(formatTimecode(seconds)).toBe(expected),
);

it.each([
  [59, '59 s'],
  [2880, '48 min'],
  [3590, '1 h'],
  [5400, '1 h 30 min'],
])('formatDuration(%d) is %s', (seconds, expected) =>
  expect(formatDuration(seconds)).toBe(expected),
);

it.each([
  [0, '0 B'],
  [2_516_582, '2.4 MB'],
  [5_368_709_120, '5 GB'],
])('formatFileSize(%d) is %s', (sizeBytes, expected) =>
  expect(formatFileSize(sizeBytes)).toBe(expected),
);

it.each([
  [' élodie de Marchand ', 'ÉM'],
  ['佐藤', '佐'],
  ['🌊 (Ana)', 'A'],
  ['🌊', ''],
  ['ليلى منصور', 'ل\u200Cم'],
])('getInitials(%j) is %j', (name, expected) => expect(getInitials(name)).toBe(expected));
