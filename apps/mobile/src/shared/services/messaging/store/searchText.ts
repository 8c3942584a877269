import type { MessageContent } from '../models';

// Thai, Lao, Burmese, Khmer, Japanese and Chinese have no spaces, so each character is a token.
const UNSPACED_CHARACTER = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/g;

function separateTokens(text: string): string {
  return text.normalize('NFKC').replace(UNSPACED_CHARACTER, ' $& ');
}

export function getPlainText(content: MessageContent): string {
  switch (content.kind) {
    case 'text':
      return content.text;
    case 'file':
      return `${content.attachment.name}\n${content.caption}`.trim();
    case 'poll':
      return [content.question, ...content.options].join('\n');
    default:
      return '';
  }
}

export function getSearchText(content: MessageContent): string {
  return separateTokens(getPlainText(content));
}

/** Quotes each word as a prefix, so that no input is read as FTS5 query syntax. */
export function buildMatchExpression(text: string): string {
  const words = text.split(/[\s\0]+/).filter(Boolean);
  return words.map((word) => `"${separateTokens(word).replaceAll('"', '""')}"*`).join(' ');
}
