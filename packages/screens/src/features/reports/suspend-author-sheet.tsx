/** Confirms a suspension, with the deadlines that it could make the author miss. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { memberEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useFormatters } from '../../i18n/formatters';
import { ConfirmSheet, ListRow, Section } from '../../ui';
import type { MessageSheetProps } from '../chat/message-menu';
import { useMemberAlias } from '../members/member-name';
import { useRoomContent } from '../rooms/room-gate';

const MAX_LISTED_DEADLINES = 3;

export function SuspendAuthorSheet({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDeadline } = useFormatters();
  const { api, rooms } = useAccount();
  const { roomId, senderId: userId } = message;
  const name = useMemberAlias(userId);
  const upcoming = useRoomContent(content => content.assignments)
    .filter(({ deadline }) => Date.parse(deadline) > Date.now())
    .slice(0, MAX_LISTED_DEADLINES);

  async function suspendAuthor(): Promise<void> {
    const input = { params: { roomId, userId }, body: { status: 'suspended' } } as const;
    rooms.receiveMember(roomId, await api.call(memberEndpoints.updateMember, input));
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('reports.suspendTitle', { name })}
      message={t('reports.suspendWarning')}
      confirmLabel={t('reports.suspend')}
      onConfirm={suspendAuthor}
      onClose={onClose}
    >
      {upcoming.length > 0 && (
        <Section>
          {upcoming.map(({ id, title, deadline }) => (
            <ListRow key={id} title={title} description={formatDeadline(deadline)} />
          ))}
        </Section>
      )}
    </ConfirmSheet>
  );
}
