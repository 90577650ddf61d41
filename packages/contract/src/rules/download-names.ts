/** Names submitted files `<fullName>_<YYYY-MM-DD_HH-mm>_<n>.<ext>`, safely on every system. */
import { DateTime } from 'luxon';
import { normalizeName } from '../text/normalize';

const MAX_FILE_NAME_BYTES = 150;
const MAX_EXTENSION_BYTES = 20;
/** Reserves room for ` (9999)`, `_YYYY-MM-DD_HH-mm_n`, the dot and the extension. */
const MAX_STEM_BYTES = MAX_FILE_NAME_BYTES - 7 - 19 - 1 - MAX_EXTENSION_BYTES;
const MAX_BYTES_PER_CODE_UNIT = 3;
const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|\p{Noncharacter_Code_Point}]/gu;
/** Windows treats these as devices when they are all that precedes the first dot. */
const WINDOWS_DEVICE_NAME = /^(con|conin\$|conout\$|prn|aux|nul|(?:com|lpt)[\d¹²³]) *(?=\.|$)/i;

function truncateToBytes(text: string, maxBytes: number): string {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxBytes) return text.trim();
  const encoder = new TextEncoder();
  const codePoints = Array.from(text).slice(0, maxBytes);
  while (encoder.encode(codePoints.join('')).length > maxBytes) codePoints.pop();
  return codePoints.join('').trim();
}

function removeForbiddenCharacters(text: string): string {
  return normalizeName(text.replace(FORBIDDEN_CHARACTERS, ''));
}

/** Converts a name or title into the start of a file name; `fallback` if nothing remains. */
export function buildFileStem(text: string, fallback: string): string {
  const stem = removeForbiddenCharacters(text)
    .replace(/^[. ]+/, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return truncateToBytes(stem, MAX_STEM_BYTES) || fallback;
}

function foldCase(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toLowerCase()
    .toUpperCase();
}

export interface StudentLabel {
  /** The full name, followed by the namesake number if there is one. */
  displayName: string;
  /** The same, made safe for a file name. */
  fileStem: string;
}

/** Numbers namesakes. `students` must be in the order in which they first joined the room. */
export function assignStudentLabels<Student extends { fullName: string }>(
  students: readonly Student[]
): (Student & StudentLabel)[] {
  const usedStems = new Set<string>();
  return students.map(student => {
    const stem = buildFileStem(student.fullName, 'Student');
    const foldedStem = foldCase(stem);
    let suffix = '';
    for (let number = 2; usedStems.has(foldedStem + suffix); number++) suffix = ` (${number})`;
    usedStems.add(foldedStem + suffix);
    return { ...student, displayName: student.fullName + suffix, fileStem: stem + suffix };
  });
}

function extractExtension(fileName: string): string {
  const extension = /.\.([^.]+)$/.exec(removeForbiddenCharacters(fileName))?.[1] ?? '';
  return truncateToBytes(extension, MAX_EXTENSION_BYTES);
}

export interface DownloadNameParts {
  fileStem: string;
  submittedAt: Date;
  timeZone: string;
  /** The position of the file within the submission, from 0. */
  fileIndex: number;
  originalFileName: string;
}

export function buildDownloadName(parts: DownloadNameParts): string {
  const timestamp = DateTime.fromJSDate(parts.submittedAt, { zone: parts.timeZone })
    .reconfigure({ locale: 'en-US', numberingSystem: 'latn', outputCalendar: 'gregory' })
    .toFormat('yyyy-MM-dd_HH-mm');
  const baseName = `${parts.fileStem}_${timestamp}_${parts.fileIndex + 1}`;
  const extension = extractExtension(parts.originalFileName);
  return extension ? `${baseName}.${extension}` : baseName;
}

/** Makes a name that its sender chose safe to create on a device. Download names are unchanged. */
export function buildSafeFileName(fileName: string): string {
  const name = removeForbiddenCharacters(fileName).replace(/^[. ]+/, '') || 'file';
  if (truncateToBytes(name, MAX_FILE_NAME_BYTES) === name) return name;
  return [truncateToBytes(name, MAX_STEM_BYTES), extractExtension(name)].filter(Boolean).join('.');
}

export function buildGradebookName(title: string): string {
  return `${buildFileStem(title, 'Gradebook')}.csv`;
}

export function buildZipName(assignmentTitle: string): string {
  return `${buildFileStem(assignmentTitle, 'Submissions')}.zip`;
}
