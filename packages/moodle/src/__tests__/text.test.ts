import { describe, expect, it } from 'vitest';
import { admitsEveryone } from '../availability';
import { convertToHtml, convertToName, convertToText } from '../text';

describe('convertToName', () => {
  const spans =
    '<span lang="en" class="multilang">Logic & Sets</span> <span class="multilang" lang="ar">المنطق</span>';

  it.each([
    [spans, 'ar', 'المنطق'],
    [spans, 'en', 'Logic & Sets'],
    [spans, 'fr', 'Logic & Sets'],
    [`M101: ${spans} (2)`, 'ar', 'M101: المنطق (2)'],
    ['{mlang en}Logic{mlang}{mlang ar}المنطق{mlang}', 'ar', 'المنطق'],
    ['Q&amp;A: a &lt; b', 'en', 'Q&A: a < b'],
  ])('reads %s in %s', (source, language, expected) => {
    expect(convertToName(source, language)).toBe(expected);
  });
});

describe('convertToText', () => {
  it('keeps headings, lists and link addresses, and drops scripts and pictures', () => {
    const html =
      '<h3>Task</h3><script>alert(1)</script><ul><li>Read&nbsp;<a href="https://a.test/">this</a></li></ul><img src="x.png">';
    expect(convertToText(html, 'en')).toBe('Task\n\n• Read this (https://a.test/)');
  });

  it('reads back the text that convertToHtml wrote', () => {
    const text = 'Use <b> & "quotes"\nأحسنت';
    expect(convertToText(convertToHtml(text), 'en')).toBe(text);
  });
});

describe('admitsEveryone', () => {
  const started = { type: 'date', d: '>=', t: 50 };
  const future = { type: 'date', d: '>=', t: 150 };
  const ended = { type: 'date', d: '<', t: 50 };
  const group = { type: 'group', id: 1 };

  it.each([
    ['a date that was reached', { op: '&', c: [started] }, true],
    ['no condition', { op: '|', c: [] }, true],
    ['a group or a reached date', { op: '|', c: [group, started] }, true],
    ['a negated future date', { op: '!&', c: [future] }, true],
    ['a future date', { op: '&', c: [future] }, false],
    ['an end date that has passed', { op: '&', c: [ended] }, false],
    ['a group in a nested set', { op: '&', c: [started, { op: '&', c: [group] }] }, false],
    ['a negated group', { op: '!|', c: [group] }, false],
  ])('decides on %s', (_name, tree, expected) => {
    expect(admitsEveryone(JSON.stringify(tree), 100_000)).toBe(expected);
  });
});
