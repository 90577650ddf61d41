/** The Moodle connection in Profile. */
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moodleEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAppNavigation } from '../../navigation/routes';
import { ConfirmSheet, ListRow, Section } from '../../ui';
import { useMoodleAccount, useMoodleReload } from './moodle-queries';

export function ConnectRow({ isExpired }: { isExpired: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      hasChevron
      icon={GraduationCap}
      title={isExpired ? t('moodle.reconnect') : t('moodle.connectTitle')}
      description={isExpired ? t('moodle.expiredHint') : t('moodle.connectHint')}
      onPress={() => navigation.navigate('ConnectMoodle')}
    />
  );
}

export function MoodleAccountSection(): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const reload = useMoodleReload();
  const account = useMoodleAccount().data;
  const [isDisconnecting, setIsDisconnecting] = useState(false);
  if (!account || account.state === 'disabled') return null;
  return (
    <>
      <Section title={t('moodle.title')}>
        {account.state === 'connected' ? (
          <ListRow
            icon={GraduationCap}
            title={t('moodle.connected')}
            description={account.username}
          />
        ) : (
          <ConnectRow isExpired={account.state === 'expired'} />
        )}
        {account.state !== 'disconnected' && (
          <ListRow
            icon={Unlink}
            title={t('moodle.disconnect')}
            onPress={() => setIsDisconnecting(true)}
          />
        )}
      </Section>
      {isDisconnecting && (
        <ConfirmSheet
          isDestructive
          title={t('moodle.disconnectTitle')}
          message={t('moodle.disconnectMessage')}
          confirmLabel={t('moodle.disconnect')}
          onConfirm={() => api.call(moodleEndpoints.disconnectMoodle).then(reload)}
          onClose={() => setIsDisconnecting(false)}
        />
      )}
    </>
  );
}
