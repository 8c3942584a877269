const MAX_TEXT_LENGTH = 40;

// One to three of: a flag, or a pictograph with its modifiers and joined pictographs.
const SHORT_EMOJI_PATTERN =
  /^(?:\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\uFE0F|\u200D\p{Extended_Pictographic})*){1,3}$/u;

export function isShortEmojiText(text: string): boolean {
  return text.length <= MAX_TEXT_LENGTH && SHORT_EMOJI_PATTERN.test(text);
}
