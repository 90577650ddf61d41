import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectUser } from '@halaqa/client';
import type { Member } from '@halaqa/contract';
import { useAccountSelector } from '../../app/contexts';
import { Avatar, Icon, ListRow, Row, Tag, UserText } from '../../ui';
import { useParticipation } from '../rooms/room-gate';
import { MemberName } from './member-name';

interface MemberRowProps {
  member: Member;
  /** Called when the room's owner presses another member's row. */
  onModerate: (member: Member) => void;
}

export const MemberRow = memo(function MemberRow({
  member,
  onModerate,
}: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const isSelf = useAccountSelector(state => selectUser(state).id === member.userId);
  const canModerate = useParticipation().isOwner && !isSelf;
  return (
    <ListRow
      leading={<Avatar id={member.userId} name={member.alias} />}
      title={<MemberName userId={member.userId} />}
      description={
        <Row wrap gap="xs">
          {member.fullName ? (
            <UserText
              text={member.fullName}
              variant="detail"
              color="secondaryText"
              style={styles.name}
            />
          ) : null}
          {member.status === 'suspended' && <Tag label={t('members.suspended')} tone="danger" />}
          {member.status === 'removed' && <Tag label={t('members.removed')} tone="secondaryText" />}
        </Row>
      }
      trailing={
        <Row>
          {isSelf && <Tag label={t('members.you')} tone="secondaryText" />}
          {canModerate && <Icon source={Ellipsis} color="secondaryText" />}
        </Row>
      }
      onPress={canModerate ? () => onModerate(member) : undefined}
    />
  );
});

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
