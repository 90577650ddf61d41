/** Explains to a signed-in user that an invitation belongs to another server. */
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../app/contexts';
import { setPendingUrl } from '../../navigation/pending-url';
import { Button, EmptyState } from '../../ui';
import { SignOutSheet } from '../profile/sign-out-sheet';
import { buildPhoneAppUrl } from './invitation-url';

interface OtherServerInvitationProps {
  otherServerUrl: string;
  invitationKey: string;
}

export function OtherServerInvitation({
  otherServerUrl,
  invitationKey,
}: OtherServerInvitationProps): ReactNode {
  const { t } = useTranslation();
  const { serverUrl } = usePreferences();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function startSignOut(): void {
    setPendingUrl(buildPhoneAppUrl(otherServerUrl, invitationKey));
    setIsSigningOut(true);
  }

  return (
    <EmptyState
      icon={Server}
      title={t('invitations.otherServer', { host: new URL(otherServerUrl).host })}
      description={t('invitations.otherServerHint', { host: new URL(serverUrl).host })}
    >
      <Button variant="secondary" label={t('profile.signOut')} onPress={startSignOut} />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </EmptyState>
  );
}
