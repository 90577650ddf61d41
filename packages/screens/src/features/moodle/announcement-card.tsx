/** A Moodle announcement in the chat. */
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@halaqa/contract';
import { AppText, Card, Column, Icon, Row, UserText } from '../../ui';
import { LinkedText } from '../chat/lazy-linked-text';
import { OpenInMoodleButton } from './open-in-moodle-button';

export function AnnouncementCard({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { title = '', url } = message.systemParams ?? {};
  return (
    <Card>
      <Column gap="xs">
        <Row gap="xs">
          <Icon source={Megaphone} size="small" color="primary" isDirectional />
          <AppText variant="captionStrong" color="primary">
            {t('moodle.announcement')}
          </AppText>
        </Row>
        <UserText isParagraph text={title} variant="heading" />
        {message.text !== null && <LinkedText text={message.text} />}
      </Column>
      {url !== undefined && <OpenInMoodleButton url={url} />}
    </Card>
  );
}
