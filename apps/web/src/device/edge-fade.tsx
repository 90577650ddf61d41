/** Fades both sides of its children with a CSS mask. */
import type { ReactNode } from 'react';
import type { EdgeFadeProps } from '@halaqa/screens';

export function EdgeFade({ fadeWidth, children }: EdgeFadeProps): ReactNode {
  const opaqueRange = `black ${fadeWidth}px calc(100% - ${fadeWidth}px)`;
  const maskImage = `linear-gradient(to right, transparent, ${opaqueRange}, transparent)`;
  return <div style={{ maskImage }}>{children}</div>;
}
