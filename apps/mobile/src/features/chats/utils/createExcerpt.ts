import { containsAllWords } from '@/shared/utils/containsAllWords';

const LEADING_WORD_COUNT = 3;
const MAX_WORD_COUNT = 40;

export interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

/** The words of `text` from shortly before the first one that contains a word of `search`. */
export function createExcerpt(text: string, search: string): ExcerptWord[] {
  const searchWords = search.trim().split(/\s+/);
  const isMatch = (word: string): boolean =>
    searchWords.some((searchWord) => containsAllWords(word, searchWord));
  const words = text.trim().split(/\s+/);
  const startIndex = Math.max(0, words.findIndex(isMatch) - LEADING_WORD_COUNT);
  const excerpt = words
    .slice(startIndex, startIndex + MAX_WORD_COUNT)
    .map((word) => ({ text: word, isMatch: isMatch(word) }));
  return startIndex > 0 ? [{ text: '…', isMatch: false }, ...excerpt] : excerpt;
}
