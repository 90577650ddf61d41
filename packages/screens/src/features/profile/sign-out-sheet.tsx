import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectUnsentCount } from '@halaqa/client';
import { useAccountSelector, useClient } from '../../app/contexts';
import { ConfirmSheet, Notice } from '../../ui';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const unsentCount = useAccountSelector(selectUnsentCount);
  return (
    <ConfirmSheet
      isDestructive
      title={t('profile.signOutTitle')}
      message={t('profile.signOutMessage')}
      confirmLabel={t('profile.signOut')}
      onConfirm={() => client.signOut()}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice tone="warning" text={t('profile.unsentWarning', { count: unsentCount })} />
      )}
    </ConfirmSheet>
  );
}
