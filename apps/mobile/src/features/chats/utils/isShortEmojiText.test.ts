import { isShortEmojiText } from './isShortEmojiText';

it.each([
  ['👍🏽', true],
  ['👩‍🚒❤️🇫🇷', true],
  ['😀😀😀😀', false],
  ['OK 👍', false],
  ['123', false],
])('isShortEmojiText(%j) is %s', (text, expected) => expect(isShortEmojiText(text)).toBe(expected));
