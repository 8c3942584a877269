// Hermes has no `Intl.Segmenter`. This covers flags, combining marks and joined emoji.
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200C|\u200D[^]?)*/gu;

/** Counts what a person sees as characters. */
export function countGraphemes(text: string): number {
  return text.normalize('NFC').match(GRAPHEME_PATTERN)?.length ?? 0;
}
