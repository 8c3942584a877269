import { tokenize } from 'linkifyjs';

const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;
// linkifyjs ends a link at a known top-level domain, even in the middle of a longer host name.
const HOST_CONTINUATION_PATTERN = /^[.-][\p{L}\p{N}]/u;

export interface TextSegment {
  text: string;
  url?: string;
}

/** Splits `text` into plain and link segments. Only web and e-mail addresses become links. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    const isPartial = HOST_CONTINUATION_PATTERN.test(text.slice(token.endIndex()));
    return token.isLink && !isPartial && ALLOWED_SCHEME_PATTERN.test(url)
      ? { text: token.toString(), url }
      : { text: token.toString() };
  });
}

/** The segments of the first `maxLength` characters. A link that is cut short is not a link. */
export function splitTruncatedLinks(text: string, maxLength: number): TextSegment[] {
  const wholeWords = text.slice(0, maxLength).replace(/\S*$/, '');
  return [...splitLinks(wholeWords), { text: `${text.slice(wholeWords.length, maxLength)} … ` }];
}
