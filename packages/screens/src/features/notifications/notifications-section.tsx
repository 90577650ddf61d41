/** The part of Profile that controls notifications, and explains when they cannot appear. */
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { selectUser } from '@halaqa/client';
import { notificationEndpoints } from '@halaqa/contract';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useEndpointQuery } from '../../hooks/use-endpoint-query';
import { Button, Column, Notice, Section } from '../../ui';
import { useNotifications } from './notifications-provider';
import { SwitchRow } from './switch-row';

function MailRow(): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const query = useEndpointQuery(notificationEndpoints.getMailPreference, {});
  const save = useAction(async (enabled: boolean) => {
    await api.call(notificationEndpoints.setMailPreference, { body: { enabled } });
    query.refetch();
  });
  const hasFailed = query.error && !query.data;
  return (
    <SwitchRow
      icon={Mail}
      title={t('notifications.settings.mail')}
      description={hasFailed ? t('errors.unavailable') : t('notifications.settings.mailHint')}
      isOn={query.data?.enabled ?? false}
      isDisabled={!query.data}
      isPending={save.isPending || query.isFetching}
      onChange={save.run}
    />
  );
}

function DeliveryHint(): ReactNode {
  const { t } = useTranslation();
  const { pushService, permission, requestPermission } = useNotifications();
  const request = useAction(requestPermission);
  const openSettings = useAction(() => Linking.openSettings());

  if (!pushService) return <Notice text={t('notifications.settings.inAppOnly')} />;
  if (permission === 'undecided') {
    return (
      <>
        <Notice text={t('notifications.settings.undecided')} />
        <Button
          variant="secondary"
          label={t('notifications.settings.allow')}
          onPress={request.run}
        />
      </>
    );
  }
  if (permission !== 'denied') return null;
  // A page cannot open the browser's settings.
  if (Platform.OS === 'web') {
    return <Notice tone="warning" text={t('notifications.settings.deniedInBrowser')} />;
  }
  return (
    <>
      <Notice tone="warning" text={t('notifications.settings.deniedOnPhone')} />
      <Button
        variant="secondary"
        label={t('notifications.settings.openSettings')}
        onPress={openSettings.run}
      />
    </>
  );
}

export function NotificationsSection(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const isEnabled = useAccountSelector(state => selectUser(state).pushEnabled);
  const save = useAction((pushEnabled: boolean) => profile.update({ pushEnabled }));
  return (
    <Column gap="sm">
      <Section title={t('notifications.settings.title')}>
        <SwitchRow
          icon={Bell}
          title={t('notifications.settings.enabled')}
          description={t('notifications.settings.enabledHint')}
          isOn={isEnabled}
          isPending={save.isPending}
          onChange={save.run}
        />
        {isEnabled && <MailRow />}
      </Section>
      {isEnabled && <DeliveryHint />}
    </Column>
  );
}
