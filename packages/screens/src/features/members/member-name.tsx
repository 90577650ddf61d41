/** How a member is named wherever they appear in a room. */
import { createSelector } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoomContent } from '@halaqa/client';
import { computeAliasTags } from '@halaqa/contract';
import { AppText, Row, Tag, UserText, type AppTextProps } from '../../ui';
import { useRoomContent } from '../rooms/room-gate';

/** Computed once per change of a room's members, and shared by all rows. */
const selectAliasTags = createSelector(
  [(content: RoomContent) => content.membersById],
  membersById => computeAliasTags(Object.values(membersById))
);

function useAliasAndTag(userId: string): { alias: string; tag: string | undefined } {
  const { t } = useTranslation();
  return {
    alias: useRoomContent(content => content.membersById[userId]?.alias) || t('members.former'),
    tag: useRoomContent(content => selectAliasTags(content).get(userId)),
  };
}

/** The alias as plain text, followed by its tag if another member's looks the same. */
export function useMemberAlias(userId: string): string {
  const { alias, tag } = useAliasAndTag(userId);
  return tag ? `${alias} \u2066${tag}\u2069` : alias;
}

const SHRINK = { flexShrink: 1 };
const TIGHT_LINES = { rowGap: 0 };

/** The alias, its tag, and the teacher badge, which follows ownership and never the alias. */
export function MemberName({ userId, ...textProps }: { userId: string } & AppTextProps): ReactNode {
  const { t } = useTranslation();
  const { alias, tag } = useAliasAndTag(userId);
  const isOwner = useRoomContent(content => content.membersById[userId]?.isOwner);
  return (
    <Row wrap style={TIGHT_LINES}>
      <UserText text={alias} numberOfLines={1} style={SHRINK} {...textProps} />
      {tag !== undefined && (
        <AppText variant="caption" color="secondaryText" direction="ltr">
          {tag}
        </AppText>
      )}
      {isOwner && <Tag label={t('roles.teacher')} />}
    </Row>
  );
}
