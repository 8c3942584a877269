import { countGraphemes } from './countGraphemes';

it.each([
  ['', 0],
  ['E\u0301lodie', 6],
  ['佐藤健二', 4],
  ['🇫🇷🇩🇪', 2],
  ['👍🏽', 1],
  ['👨‍👩‍👧‍👦', 1],
  ['مُحَمَّد', 4],
])('counts %p as %i', (text, expectedCount) => {
  expect(countGraphemes(text)).toBe(expectedCount);
});
