import { createExcerpt } from './createExcerpt';

it.each([
  ['The Résumé is ready', 'resu read', 'The [Résumé] is [ready]'],
  ['one two three four five gauge six', 'gauge', '… three four five [gauge] six'],
  ['No such word', 'gauge', 'No such word'],
])('excerpts %p for %p', (text, search, expectedText) => {
  const words = createExcerpt(text, search).map((word) =>
    word.isMatch ? `[${word.text}]` : word.text,
  );

  expect(words.join(' ')).toBe(expectedText);
});
