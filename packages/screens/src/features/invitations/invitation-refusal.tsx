/** Says why an invitation cannot be accepted. */
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiErrorCode } from '@halaqa/contract';
import { EmptyState } from '../../ui';
import { BackToRoomsButton } from '../rooms/back-to-rooms-button';

const REFUSAL_TITLES = {
  code_not_found: 'invitations.expired',
  not_found: 'invitations.expired',
  room_deleted: 'errors.room_deleted',
  removed: 'errors.removed',
  read_only: 'restrictions.archived',
} as const;

type RefusalCode = keyof typeof REFUSAL_TITLES;

export function isRefusalCode(code: ApiErrorCode | undefined): code is RefusalCode {
  return code !== undefined && code in REFUSAL_TITLES;
}

export function InvitationRefusal({ code }: { code: RefusalCode }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={DoorClosed}
      title={t(REFUSAL_TITLES[code])}
      description={code === 'removed' ? t('rooms.removedHint') : t('invitations.askTeacher')}
    >
      <BackToRoomsButton />
    </EmptyState>
  );
}
