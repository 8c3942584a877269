import fc from 'fast-check';

import { getServerHost, parseMeetingAddress, rewriteInvitePath } from './meetingAddress';

const TOKEN = '0123456789abcdef0123456789abcdef';

it.each([
  'https://meet.example/j/abc',
  'Join: meet.example/j/abc.',
  ' <HTTPS://Meet.Example/j/ABC?utm=1> ',
  'Join “Review” on Conclave: https://meet.example/j/abc\nMeeting code: 123-456-7890',
  'conclave://j/abc?server=https%3A%2F%2Fmeet.example.',
  'https://agency.example@meet.example/j/abc',
])('finds the link in %j', (input) => {
  expect(parseMeetingAddress(input)).toEqual({
    server: 'https://meet.example',
    inviteToken: 'abc',
  });
});

it.each([
  '1234567890',
  ' 123 456 7890 ',
  'Code: 123–456–7890.',
  '１２３４５６７８９０',
  '١٢٣٤٥٦٧٨٩٠',
])('finds the code in %j', (input) => {
  expect(parseMeetingAddress(input)).toEqual({ code: '1234567890' });
});

it('accepts a token without its link', () => {
  expect(parseMeetingAddress(TOKEN)).toEqual({ inviteToken: TOKEN });
});

it.each(['', '123456789', '12345678901', 'https://meet.example/'])(
  'finds nothing in %j',
  (input) => {
    expect(parseMeetingAddress(input)).toBeNull();
  },
);

it.each([
  ['meet.example/j/abc', '/j/abc?server=https%3A%2F%2Fmeet.example'],
  ['j/abc?server=https%3A%2F%2Fmeet.example', 'j/abc?server=https%3A%2F%2Fmeet.example'],
  ['/settings', '/settings'],
])('opens the link path %s at %s', (path, expectedPath) => {
  expect(rewriteInvitePath(path)).toBe(expectedPath);
});

it('names no host for a server address with user info', () => {
  expect(getServerHost('https://agency.example@meet.example')).toBeNull();
});

it('finds at most a plain token or a ten-digit code in arbitrary text', () => {
  const fragments = ['conclave://j/', 'https://meet.example', '/j/', '?server=', '12345', TOKEN];
  const fragment = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...fragments));

  fc.assert(
    fc.property(fc.string({ unit: fragment }), (text) => {
      const address = parseMeetingAddress(text);

      expect(address?.inviteToken ?? '').toMatch(/^[a-z0-9]*$/);
      expect(address?.code ?? '').toMatch(/^(\d{10})?$/);
      expect(() => rewriteInvitePath(text)).not.toThrow();
    }),
    { seed: 1 },
  );
});
