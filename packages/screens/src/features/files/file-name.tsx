/** A file's name. A long one is shortened in the middle, so that its extension stays visible. */
import type { ReactNode } from 'react';
import { UserText, type ColorRole } from '../../ui';

const KEPT_START_LENGTH = 30;
const KEPT_END_LENGTH = 12;

function shortenFileName(name: string): string {
  const characters = Array.from(name);
  const removedCount = characters.length - KEPT_START_LENGTH - KEPT_END_LENGTH;
  if (removedCount > 1) characters.splice(KEPT_START_LENGTH, removedCount, '…');
  return characters.join('');
}

export function FileName({ name, color }: { name: string; color?: ColorRole }): ReactNode {
  return <UserText text={shortenFileName(name)} variant="label" color={color} />;
}
