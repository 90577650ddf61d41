/** The owner's ways to bring people into the room: code, link and QR code. */
import Link from 'lucide-react-native/icons/link';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow, Section, useToast } from '../../ui';
import { JoinCodeCard } from '../room-info/join-code-card';
import { useParticipation, useRoom } from '../rooms/room-gate';
import { useInvitationUrl } from './use-invitation-url';

export function InvitationSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const device = useDevice();
  const showToast = useToast();
  const { id: roomId, title, joinCode } = useRoom();
  const { isOwner, archived } = useParticipation();
  const url = useInvitationUrl();
  const shareLink = useAction(async () =>
    device.shareText?.(t('invitations.shareText', { title, url }))
  );
  const copyLink = useAction(async () => {
    await device.copyText(url);
    showToast({ text: t('common.copied') });
  });
  if (!isOwner || archived) return null;
  return (
    <>
      {joinCode ? <JoinCodeCard code={joinCode} /> : null}
      <Section>
        {device.shareText && (
          <ListRow icon={Share2} title={t('invitations.shareLink')} onPress={shareLink.run} />
        )}
        <ListRow icon={Link} title={t('invitations.copyLink')} onPress={copyLink.run} />
        <ListRow
          hasChevron
          icon={QrCodeIcon}
          title={t('invitations.showQr')}
          onPress={() => navigation.navigate('InvitationQr', { roomId })}
        />
      </Section>
    </>
  );
}
