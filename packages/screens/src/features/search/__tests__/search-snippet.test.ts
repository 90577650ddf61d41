import { describe, expect, it } from 'vitest';
import { buildSearchSnippet } from '../search-snippet';

describe('buildSearchSnippet', () => {
  it('marks the words that match after folding', () => {
    const snippet = buildSearchSnippet('مُقدّمة في الإحصاء', 'احصاء مقدمه');
    expect(snippet.map(word => word.isMatch)).toEqual([true, false, true]);
  });

  it('starts shortly before a match that is far into the text', () => {
    const snippet = buildSearchSnippet('1 2 3 4 5 6 7 exam 8', 'EXAM');
    expect(snippet.map(word => word.text).join(' ')).toBe('… 3 4 5 6 7 exam 8');
  });
});
