const ARABIC_LETTER_PATTERN = /[\u0621-\u064A]/;

function splitWords(name: string): string[] {
  return name.normalize('NFC').trim().split(/\s+/);
}

/** The first letter or digit of the first and last words of `name`. */
export function getInitials(name: string): string {
  const letters = splitWords(name).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  // A zero-width non-joiner keeps two Arabic letters from joining into a word.
  const separator = ARABIC_LETTER_PATTERN.test(name) ? '\u200C' : '';
  return initials.join(separator).toUpperCase();
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? name;
}

/** Maps `key` to the same element of `options` on every device. */
export function selectByHash<Option>(key: string, options: readonly [Option, ...Option[]]): Option {
  const hash = Array.from(key).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 65_521,
    0,
  );
  return options[hash % options.length] ?? options[0];
}
