/** Loads the link parser only for a text that may contain a link. */
import type { ReactNode } from 'react';
import { createLazyComponent, UserText, type AppTextProps } from '../../ui';

const LINK_START = /https?:\/\/|www\./i;

const TextWithLinks = createLazyComponent(
  async () => (await import('./linked-text')).LinkedText,
  (_status, props) => <UserText isParagraph {...props} />
);

export function LinkedText(props: { text: string } & AppTextProps): ReactNode {
  return LINK_START.test(props.text) ? (
    <TextWithLinks {...props} />
  ) : (
    <UserText isParagraph {...props} />
  );
}
