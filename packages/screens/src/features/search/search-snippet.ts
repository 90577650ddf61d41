/** Picks the part of a text that shows why a search found it. */
import { foldForSearch } from '@halaqa/contract';

const LEADING_WORD_COUNT = 5;
const MAX_WORD_COUNT = 60;

export interface SnippetWord {
  text: string;
  isMatch: boolean;
}

/** Marks whole words, because styling part of an Arabic word can break its joined letters. */
export function buildSearchSnippet(text: string, query: string): SnippetWord[] {
  const terms = foldForSearch(query).split(' ');
  const words = text.split(/\s+/).map(word => {
    const foldedWord = foldForSearch(word);
    return { text: word, isMatch: terms.some(term => foldedWord.includes(term)) };
  });
  const startIndex = Math.max(0, words.findIndex(word => word.isMatch) - LEADING_WORD_COUNT);
  const snippet = words.slice(startIndex, startIndex + MAX_WORD_COUNT);
  return startIndex > 0 ? [{ text: '…', isMatch: false }, ...snippet] : snippet;
}
