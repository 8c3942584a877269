import fc from 'fast-check';

import { splitLinks, splitTruncatedLinks } from './splitLinks';

describe('splitLinks', () => {
  it.each([
    ['See https://example.org/a?b=1.', ['https://example.org/a?b=1']],
    ['(www.example.org)', ['https://www.example.org']],
    ['Write to ana@example.org', ['mailto:ana@example.org']],
    ['See www.agency.example/rota.', []],
    ['🌊 intranet.gov.local and ana@agency.gov.local', []],
    ['https://intranet.gov.local/rota', ['https://intranet.gov.local/rota']],
    ['file:///etc/hosts javascript:alert(1)', []],
  ])('finds the links in %j', (text, expectedUrls) => {
    expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  });

  it('preserves the text', () => {
    const text = 'Line one\nexample.org, <b>and</b> 🌊';

    expect(
      splitLinks(text)
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text);
  });

  it('keeps arbitrary text intact and links only web and e-mail addresses', () => {
    const fragments = ['https://', 'javascript:', 'file:///', 'example.org', '@', '/', ' ', '\r\n'];
    const fragment = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...fragments));

    fc.assert(
      fc.property(fc.string({ unit: fragment }), (text) => {
        const segments = splitLinks(text);

        expect(segments.map((segment) => segment.text).join('')).toBe(text);
        expect(segments.filter(({ url }) => url && !/^(https?|mailto):/i.test(url))).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('splitTruncatedLinks', () => {
  it('does not link an address whose host is cut short', () => {
    const segments = splitTruncatedLinks('See https://agency.com', 'See https://agency.co'.length);

    expect(segments).toEqual([{ text: 'See ' }, { text: 'https://agency.co … ' }]);
  });
});
