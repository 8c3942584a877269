import type { Profile } from '@/shared/services/messaging/models';

const EMAIL_PATTERN = /[^\s<>()",;:@]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/u;

/** Returns the first e-mail address in `text` in lower case, ignoring the text around it. */
export function extractEmailAddress(text: string): string | null {
  return text.match(EMAIL_PATTERN)?.[0].toLowerCase() ?? null;
}

function normalizeForSearch(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Whether each word of `search` occurs in the name or e-mail address, ignoring case and accents. */
export function matchesSearch(profile: Profile, search: string): boolean {
  const searchableText = normalizeForSearch(`${profile.displayName} ${profile.email}`);
  return normalizeForSearch(search)
    .split(/\s+/)
    .every((word) => searchableText.includes(word));
}
