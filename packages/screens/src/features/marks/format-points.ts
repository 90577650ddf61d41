import type { Mark } from '@halaqa/contract';
import type { Translator } from '@halaqa/locales';

/** Returns null if there is no mark, or if it has only a comment or a file. */
export function formatPoints(
  t: Translator,
  mark: Mark | null,
  maxPoints: number | null
): string | null {
  const points = mark?.points ?? null;
  if (points === null) return null;
  return maxPoints === null ? String(points) : t('marks.pointsOutOf', { points, maxPoints });
}
