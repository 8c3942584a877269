import type { Profile } from '@/shared/services/messaging/models';
import { containsAllWords } from '@/shared/utils/containsAllWords';

const EMAIL_PATTERN = /[^\s<>()",;:@]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/u;

/** Returns the first e-mail address in `text` in lower case, ignoring the text around it. */
export function extractEmailAddress(text: string): string | null {
  return text.match(EMAIL_PATTERN)?.[0].toLowerCase() ?? null;
}

export function matchesSearch({ displayName, email }: Profile, search: string): boolean {
  return containsAllWords(`${displayName} ${email}`, search);
}
