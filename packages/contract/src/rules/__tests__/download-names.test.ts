import fc from 'fast-check';
import { Settings } from 'luxon';
import { describe, expect, it, onTestFinished } from 'vitest';
import { assignStudentLabels, buildDownloadName, buildSafeFileName } from '../download-names';

const PARTS = {
  fileStem: 'Omar Ali',
  submittedAt: new Date('2027-03-10T20:58:10Z'),
  timeZone: 'Asia/Riyadh',
  fileIndex: 0,
  originalFileName: 'report.pdf',
};

const listStems = fullNames =>
  assignStudentLabels(fullNames.map(fullName => ({ fullName }))).map(label => label.fileStem);

describe('buildDownloadName', () => {
  it('writes ASCII digits and Gregorian dates under an Arabic default locale', () => {
    Settings.defaultLocale = 'ar-SA-u-ca-islamic-nu-arab';
    onTestFinished(() => void (Settings.defaultLocale = null));
    expect(buildDownloadName(PARTS)).toBe('Omar Ali_2027-03-10_23-58_1.pdf');
  });

  it.each(['Makefile', 'notes.', '.gitignore'])('adds no dot for %s', originalFileName => {
    expect(buildDownloadName({ ...PARTS, originalFileName })).toBe('Omar Ali_2027-03-10_23-58_1');
  });
});

describe('assignStudentLabels', () => {
  it('numbers names that are equal once sanitized, ignoring case', () => {
    expect(listStems(['Omar Ali', 'omar ali?'])).toEqual(['Omar Ali', 'omar ali (2)']);
  });

  it("skips a number that is already part of someone's name", () => {
    expect(listStems(['Omar', 'Omar (2)', 'Omar'])).toEqual(['Omar', 'Omar (2)', 'Omar (3)']);
  });
});

describe('names for any students and files', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      '..',
      '/',
      '\\',
      '.',
      ' ',
      'CON',
      'nul.',
      'com1',
      'C:',
      'ß',
      'SS',
      'é',
      'e\u0301',
      '\u202E',
      '\u200D',
      '\0',
      ' (2)',
      'محمد علي'.repeat(9)
    ),
    fc.string({ unit: 'binary', maxLength: 6 })
  );
  const text = fc.array(fragment, { maxLength: 5 }).map(fragments => fragments.join(''));
  const nameLists = fc
    .tuple(fc.array(text, { minLength: 1, maxLength: 12 }), text)
    .map(([fullNames, originalFileName]) =>
      listStems(fullNames).map(fileStem =>
        buildDownloadName({ ...PARTS, fileStem, originalFileName })
      )
    );
  const checkLists = check =>
    fc.assert(fc.property(nameLists, check), { seed: 20270108, numRuns: 400 });
  const checkNames = check => checkLists(names => names.forEach(check));

  it('are unique on a file system that ignores case and normalization', () => {
    checkLists(names => {
      expect(new Set(names.map(name => name.normalize('NFD').toUpperCase())).size).toBe(
        names.length
      );
    });
  });

  it('fit in 150 bytes', () => {
    checkNames(name => expect(Buffer.byteLength(name)).toBeLessThanOrEqual(150));
  });

  it('never leave the directory or hide the file', () => {
    checkNames(name => expect(name).not.toMatch(/[/\\]|^\./));
  });

  it('are valid on Windows', () => {
    checkNames(name =>
      expect(name).not.toMatch(/[:*?"<>|\p{Cc}]|[. ]$|^(con|prn|aux|nul|com\d|lpt\d) *\./iu)
    );
  });

  it('keep their form when a phone saves them', () => {
    checkNames(name => expect(buildSafeFileName(name)).toBe(name));
  });
});
