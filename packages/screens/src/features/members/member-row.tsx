import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '@halaqa/contract';
import { Avatar, ListRow, Tag } from '../../ui';
import { MemberName } from './member-name';

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar id={member.userId} name={member.alias} />}
      title={<MemberName userId={member.userId} />}
      description={member.fullName}
      trailing={
        member.status === 'suspended' && <Tag label={t('members.suspended')} tone="danger" />
      }
    />
  );
}
