import { formatSafetyNumber } from './formatSafetyNumber';

const lines = formatSafetyNumber('0123456789'.repeat(6));

describe('formatSafetyNumber', () => {
  it('makes three lines of four groups', () => {
    expect(lines.map((line) => line.match(/\d+/g))).toEqual(
      Array(3).fill(['01234', '56789', '01234', '56789']),
    );
  });

  it('starts each line with a left-to-right mark', () => {
    expect(lines.map((line) => line[0])).toEqual(Array(3).fill('\u200E'));
  });
});
