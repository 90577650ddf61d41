/** Determines the writing direction of a text from its main script. */
import type { Language } from '../accounts';

export type TextDirection = 'ltr' | 'rtl';

export function getLanguageDirection(language: Language): TextDirection {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** Links, and isolated runs such as a title inside a translated label. */
const NEUTRAL_RUN_PATTERN = /https?:\/\/\S+|\u2068[^\u2069]*/gi;
const WORD_PATTERN = /\p{L}[\p{L}\p{M}]*/gu;
const RTL_LETTER = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** The script with more words wins and the first word breaks a tie. Null without letters. */
export function detectTextDirection(text: string): TextDirection | null {
  const words =
    text.replace(NEUTRAL_RUN_PATTERN, ' ').match(WORD_PATTERN) ?? text.match(WORD_PATTERN);
  if (!words) return null;
  const rtlWordCount = words.filter(word => RTL_LETTER.test(word)).length;
  const ltrWordCount = words.length - rtlWordCount;
  if (rtlWordCount === ltrWordCount) return RTL_LETTER.test(words[0]) ? 'rtl' : 'ltr';
  return rtlWordCount > ltrWordCount ? 'rtl' : 'ltr';
}
