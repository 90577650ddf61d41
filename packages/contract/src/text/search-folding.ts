/** Folds text so that a search ignores case, vowel marks, tatweel and Arabic letter variants. */
import { normalizeDigits } from './normalize';

export function foldForSearch(text: string): string {
  // NFKD separates the hamza and the madda from أ إ آ, so they are removed with the other marks.
  return normalizeDigits(text.normalize('NFKD').toLowerCase())
    .replace(/[\p{M}\p{Cf}\u0640]/gu, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ىی]/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/ک/g, 'ك')
    .replace(/\s+/g, ' ')
    .trim();
}
