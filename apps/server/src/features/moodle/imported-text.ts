/** Fits Moodle's texts to the limits of the fields that receive them. */
import { normalizeName, normalizeText } from '@halaqa/contract';

function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

export function fitName(text: string, maxLength: number): string {
  return truncateText(normalizeName(text), maxLength);
}

export function fitText(text: string, maxLength: number): string {
  return truncateText(normalizeText(text), maxLength);
}
