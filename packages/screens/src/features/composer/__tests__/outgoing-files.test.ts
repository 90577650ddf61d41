import { describe, expect, it } from 'vitest';
import { renameFile } from '../outgoing-files';

describe('renameFile', () => {
  it.each([
    ['Layla.pdf', 'ملخص', 'ملخص.pdf'],
    ['Layla.pdf', 'notes.PDF', 'notes.PDF'],
    ['Layla.pdf', 'week 1.2', 'week 1.2.pdf'],
    ['Layla.pdf', 'notes.', 'notes.pdf'],
    ['Makefile', 'build', 'build'],
  ])('renames %s, typed as %s, to %s', (fileName, typedName, expected) => {
    expect(renameFile({ fileName }, typedName).fileName).toBe(expected);
  });
});
