/** A message outside the chat: sender, time and text. Pressing it shows the message in the chat. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@halaqa/contract';
import { useFormatters } from '../../i18n/formatters';
import { AppText, Column, getIdentityTone, Row, Touchable, UserText } from '../../ui';
import { MemberName } from '../members/member-name';
import { useShowInChat } from './message-hooks';
import { describeMessage } from './message-summary';
import { splitLinks } from './text-links';

interface MessageExcerptProps {
  message: Message;
  numberOfLines?: number;
  /** Replaces the text, such as with a marked-up part of it. */
  children?: ReactNode;
}

/** Keeps each link's punctuation in order inside a right-to-left paragraph. */
function isolateLinks(text: string): string {
  return splitLinks(text)
    .map(segment => (segment.url ? `\u2066${segment.text}\u2069` : segment.text))
    .join('');
}

export function MessageExcerpt({
  message,
  numberOfLines,
  children,
}: MessageExcerptProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecency } = useFormatters();
  const showInChat = useShowInChat();
  const { senderId } = message;
  const text = describeMessage(t, message);
  return (
    <Touchable onPress={() => showInChat(message)}>
      <Row>
        <Column fill>
          <MemberName userId={senderId} variant="label" color={getIdentityTone(senderId)} />
        </Column>
        <AppText variant="caption" color="secondaryText">
          {formatRecency(message.createdAt)}
        </AppText>
      </Row>
      <UserText isParagraph text={text} numberOfLines={numberOfLines}>
        {children ?? isolateLinks(text)}
      </UserText>
    </Touchable>
  );
}
