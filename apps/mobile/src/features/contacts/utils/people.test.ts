import { extractEmailAddress } from './people';

describe('extractEmailAddress', () => {
  it.each([
    ' Ana@Example.org ',
    'Ana Lima <ana@example.org>',
    'mailto:ana@example.org',
    'Write to ana@example.org.',
  ])('reads %j', (text) => {
    expect(extractEmailAddress(text)).toBe('ana@example.org');
  });

  it('returns null for an incomplete address', () => {
    expect(extractEmailAddress('ana@example')).toBeNull();
  });
});
