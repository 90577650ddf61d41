/** Tells a signed-out user that an invitation opens after sign-in. */
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Column, IconAvatar, Row } from '../../ui';
import { ServerAddressSheet } from '../accounts/lazy-server-address-sheet';
import type { Invitation } from './invitation-url';
import { PhoneAppButton } from './phone-app-button';
import { useOtherServer } from './use-other-server';

export function PendingInvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const otherServerUrl = useOtherServer(invitation);
  const [isChangingServer, setIsChangingServer] = useState(false);
  return (
    <Card>
      <Row gap="md">
        <IconAvatar icon={MailOpen} />
        <Column fill>
          <AppText variant="bodyStrong">{t('invitations.pendingTitle')}</AppText>
          <AppText variant="detail" color="secondaryText">
            {otherServerUrl
              ? t('invitations.otherServer', { host: new URL(otherServerUrl).host })
              : t('invitations.pendingText')}
          </AppText>
        </Column>
      </Row>
      <PhoneAppButton invitationKey={invitation.invitationKey} />
      {otherServerUrl !== null && (
        <Button
          variant="secondary"
          label={t('invitations.useServer')}
          onPress={() => setIsChangingServer(true)}
        />
      )}
      {otherServerUrl !== null && isChangingServer && (
        <ServerAddressSheet
          suggestedUrl={otherServerUrl}
          onClose={() => setIsChangingServer(false)}
        />
      )}
    </Card>
  );
}
