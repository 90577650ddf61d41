/** Cleans text as people type or paste it. */

const LONE_SURROGATES = /\p{Surrogate}/gu;
const CONTROL_CHARACTERS_EXCEPT_WHITESPACE = /(?![\t\n])\p{Cc}/gu;
/** Format characters, except the joiners and tags that Persian words and emoji depend on. */
const FORMAT_CHARACTERS = /(?!\u200C|\u200D|[\u{E0020}-\u{E007F}])\p{Cf}/gu;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function isBlank(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

/** Converts Arabic-Indic and Persian digits to ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both ranges start at a multiple of 16, so the low four bits are the digit's value.
  return text.replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16));
}

/** Trims free text and removes what PostgreSQL or UTF-8 cannot represent. */
export function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(LONE_SURROGATES, '\uFFFD')
    .replace(CONTROL_CHARACTERS_EXCEPT_WHITESPACE, '')
    .trim();
}

/** Produces one NFC line without control or direction characters. */
export function normalizeName(text: string): string {
  return normalizeText(text)
    .replace(FORMAT_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Reads a typed or pasted code: any case, digit script, spacing, dashes or direction marks. */
export function normalizeCode(text: string): string {
  return normalizeDigits(text.normalize('NFKC'))
    .replace(/[\s\p{Pd}\p{Cc}\p{Cf}\p{Surrogate}\u0640\u2212]/gu, '')
    .toUpperCase();
}
