/** How a member is named wherever they appear in a room. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Tag, UserText, type AppTextProps } from '../../ui';
import { useRoomContent } from '../rooms/room-gate';

export function useMemberAlias(userId: string): string {
  const { t } = useTranslation();
  return useRoomContent(content => content.membersById[userId]?.alias) || t('members.former');
}

const SHRINK = { flexShrink: 1 };

/** The alias, and the teacher tag, which follows ownership and never the alias. */
export function MemberName({ userId, ...textProps }: { userId: string } & AppTextProps): ReactNode {
  const { t } = useTranslation();
  const isOwner = useRoomContent(content => content.membersById[userId]?.isOwner);
  return (
    <Row>
      <UserText text={useMemberAlias(userId)} numberOfLines={1} style={SHRINK} {...textProps} />
      {isOwner && <Tag label={t('roles.teacher')} />}
    </Row>
  );
}
