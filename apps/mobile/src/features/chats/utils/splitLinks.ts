import { tokenize } from 'linkifyjs';

const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;

export interface TextSegment {
  text: string;
  url?: string;
}

/** Splits `text` into plain and link segments. Only web and e-mail addresses become links. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    return token.isLink && ALLOWED_SCHEME_PATTERN.test(url)
      ? { text: token.toString(), url }
      : { text: token.toString() };
  });
}
