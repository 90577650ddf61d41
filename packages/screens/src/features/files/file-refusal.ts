/** Explains why a chosen file cannot be uploaded, before any of it is sent. */
import { findFileError, type LocalFile } from '@halaqa/client';
import { LIMITS, type Language } from '@halaqa/contract';
import { getTranslator } from '@halaqa/locales';
import { getFormatters } from '../../i18n/formatters';

/** Returns null for a file that can be uploaded. */
export function describeFileRefusal(language: Language, file: LocalFile): string | null {
  const error = findFileError(file);
  if (!error) return null;
  const t = getTranslator(language);
  const { formatBytes } = getFormatters(language);
  const name = file.fileName;
  if (error.code !== 'too_large') return t('files.empty', { name });
  return t('files.tooLarge', {
    name,
    size: formatBytes(file.sizeBytes),
    limit: formatBytes(LIMITS.maxFileBytes),
  });
}
