import { splitLinks } from './splitLinks';

describe('splitLinks', () => {
  it.each([
    ['See https://example.org/a?b=1.', ['https://example.org/a?b=1']],
    ['(www.example.org)', ['https://www.example.org']],
    ['Write to ana@example.org', ['mailto:ana@example.org']],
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
});
