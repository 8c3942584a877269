import { countGraphemes } from './countGraphemes';

export const MIN_PASSPHRASE_LENGTH = 12;
/** Crockford's base 32 alphabet, which has no i, l, o or u. */
export const GENERATED_ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';
export const GENERATED_LENGTH = 24;

const GENERATED_PATTERN = new RegExp(`^[${GENERATED_ALPHABET}]{${GENERATED_LENGTH}}$`);

/** Ignores stray spaces. A generated passphrase also ignores case, separators and look-alikes. */
export function normalisePassphrase(input: string): string {
  const passphrase = input.normalize('NFKC').trim().replace(/\s+/g, ' ');
  const compactForm = passphrase
    .replace(/[ \u2010-\u2015-]/g, '')
    .toLowerCase()
    .replace(/[il]/g, '1')
    .replaceAll('o', '0');
  return GENERATED_PATTERN.test(compactForm) ? compactForm : passphrase;
}

export function isPassphraseLongEnough(input: string): boolean {
  return countGraphemes(normalisePassphrase(input)) >= MIN_PASSPHRASE_LENGTH;
}
