import { describe, expect, it } from 'vitest';
import { splitLinks } from '../text-links';

describe('splitLinks', () => {
  it.each([
    ['See https://lms.example.edu/a?b=1.', ['https://lms.example.edu/a?b=1']],
    ['(www.example.edu)', ['https://www.example.edu']],
    ['هل فتحت https://example.edu/notes؟', ['https://example.edu/notes']],
    ['راجع الملخص وhttps://example.edu/a، ثم حل', ['https://example.edu/a']],
    ['https://ar.wikipedia.org/wiki/إحصاء', ['https://ar.wikipedia.org/wiki/إحصاء']],
    ['Run main.py from lab.zip', []],
    ['javascript:alert(1) file:///etc/hosts ftp://example.edu a@example.edu', []],
  ])('finds in %j the links %j and loses no text', (text, expectedUrls) => {
    const segments = splitLinks(text);
    expect(segments.flatMap(segment => segment.url ?? [])).toEqual(expectedUrls);
    expect(segments.map(segment => segment.text).join('')).toBe(text);
  });
});
