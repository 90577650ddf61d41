/** Converts between Moodle's HTML and plain text in one language. */
import escapeHtml from 'escape-html';
import { compile } from 'html-to-text';

export const HTML_FORMAT = 1;
const PLAIN_FORMAT = 2;

/** Asks for texts as stored. Otherwise the languages of a multilingual name run together. */
export const RAW_TEXT_PARAMS = { moodlewssettingraw: 'true' };

const LANGUAGE_SPAN = /<span\b[^<>]*\bmultilang\b[^<>]*>(?:[^<]|<(?!\/?span\b))*<\/span>/gi;
const LANGUAGE_SPAN_RUN = new RegExp(
  `${LANGUAGE_SPAN.source}(?:\\s*${LANGUAGE_SPAN.source})+`,
  'gi'
);
/** The syntax of the widely installed Multi-Language Content (v2) filter. */
const MLANG_BLOCK = /\{mlang\s+([\w-]+)[^{}]*\}((?:(?!\{mlang).)*)\{mlang\}/gis;

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'table', format: 'dataTable', options: { uppercaseHeaderCells: false } },
    ...[1, 2, 3, 4, 5, 6].map(level => ({ selector: `h${level}`, options: { uppercase: false } })),
  ],
});

/** Keeps one of each run of translations: that in `language`, or else the first. */
function selectLanguage(html: string, language: string): string {
  const languageAttribute = new RegExp(`\\blang=["']${language}["'_-]`, 'i');
  return html
    .replace(MLANG_BLOCK, '<span class="multilang" lang="$1">$2</span>')
    .replace(LANGUAGE_SPAN_RUN, run => {
      const spans: string[] = run.match(LANGUAGE_SPAN) ?? [];
      return spans.find(span => languageAttribute.test(span)) ?? spans[0] ?? run;
    });
}

export function convertToText(source: string, language: string, format = HTML_FORMAT): string {
  if (format === PLAIN_FORMAT) return source.trim();
  // Moodle's automatic format and Markdown may hold HTML, and their line breaks count.
  const html = format === HTML_FORMAT ? source : source.replace(/\r?\n/g, '<br>');
  return convertHtml(selectLanguage(html, language)).replaceAll('\u00A0', ' ').trim();
}

export function convertToName(source: string, language: string): string {
  return convertToText(source, language).replace(/\s+/g, ' ');
}

export function convertToHtml(text: string): string {
  return `<p dir="auto">${escapeHtml(text).replaceAll('\n', '<br>')}</p>`;
}
