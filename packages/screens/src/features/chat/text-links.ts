/** Finds the web links in a message's text. */
import { find } from 'linkifyjs';

/** Bare domains stay text, because file names such as `main.py` have the same form. */
const WEB_LINK_PREFIX = /^(https?:\/\/|www\.)/i;
/** linkifyjs ends a link at Latin punctuation only. */
const ARABIC_PUNCTUATION = /[،؛؟«»]/g;
/** A conjunction or preposition written without a space before the link, as in `وhttps://`. */
const ATTACHED_ARABIC_LETTER = /[\u0600-\u06FF](?=https?:\/\/|www\.)/gi;

export interface TextSegment {
  text: string;
  url?: string;
}

export function splitLinks(text: string): TextSegment[] {
  // Each replacement keeps the length, so the offsets also apply to `text`.
  const spacedText = text.replace(ARABIC_PUNCTUATION, ' ').replace(ATTACHED_ARABIC_LETTER, ' ');
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const link of find(spacedText, 'url', { defaultProtocol: 'https' })) {
    if (!WEB_LINK_PREFIX.test(link.value)) continue;
    segments.push({ text: text.slice(offset, link.start) }, { text: link.value, url: link.href });
    offset = link.end;
  }
  return [...segments, { text: text.slice(offset) }];
}
