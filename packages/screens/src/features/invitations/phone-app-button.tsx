/** Offers, in a phone's browser, to continue an invitation in the phone app. */
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, usePreferences } from '../../app/contexts';
import { Button } from '../../ui';
import { buildPhoneAppUrl } from './invitation-url';

export function PhoneAppButton({ invitationKey }: { invitationKey: string }): ReactNode {
  const { t } = useTranslation();
  const { openPhoneApp } = useDevice();
  const { serverUrl } = usePreferences();
  if (!openPhoneApp) return null;
  return (
    <Button
      variant="secondary"
      icon={Smartphone}
      label={t('invitations.openInApp')}
      onPress={() => openPhoneApp(buildPhoneAppUrl(serverUrl, invitationKey))}
    />
  );
}
