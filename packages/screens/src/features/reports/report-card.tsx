/** One reported message, with the owner's three choices. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { reportEndpoints, type MessageReport } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { Button, Card, Row, Tag } from '../../ui';
import { DeleteMessageSheet } from '../chat/delete-message-sheet';
import { MessageExcerpt } from '../chat/message-excerpt';
import { ModerationSheet } from '../members/moderation-sheet';
import { useRoomContent } from '../rooms/room-gate';

interface ReportCardProps extends MessageReport {
  onDismissed: () => void;
}

export function ReportCard({ message, reportCount, onDismissed }: ReportCardProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const author = useRoomContent(content => content.membersById[message.senderId]);
  const [openSheet, setOpenSheet] = useState<'delete' | 'suspend'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const dismiss = useAction(async () => {
    await api.call(reportEndpoints.dismissReports, { params: { messageId: message.id } });
    onDismissed();
  });
  return (
    <Card testID="report-card">
      <Row wrap>
        <Tag tone="danger" label={t('reports.count', { count: reportCount })} />
        {author?.status === 'suspended' && <Tag tone="danger" label={t('members.suspended')} />}
      </Row>
      <MessageExcerpt message={message} numberOfLines={8} />
      <Row wrap>
        <Button
          variant="danger"
          label={t('chat.delete')}
          onPress={() => setOpenSheet('delete')}
          style={styles.button}
        />
        {author?.status === 'active' && (
          <Button
            variant="secondary"
            label={t('reports.suspend')}
            onPress={() => setOpenSheet('suspend')}
            style={styles.button}
          />
        )}
        <Button
          variant="secondary"
          label={t('reports.dismiss')}
          isPending={dismiss.isPending}
          onPress={dismiss.run}
          style={styles.button}
        />
      </Row>
      {openSheet === 'delete' && <DeleteMessageSheet message={message} onClose={closeSheet} />}
      {openSheet === 'suspend' && author && (
        <ModerationSheet member={author} initialAction="suspend" onClose={closeSheet} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
