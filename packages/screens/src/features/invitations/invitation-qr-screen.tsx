/** The invitation as a QR code and a large join code, scaled to the window for a projector. */
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, type LayoutRectangle } from 'react-native';
import type { RouteProps } from '../../navigation/routes';
import {
  AppText,
  Column,
  createStyles,
  EmptyState,
  Screen,
  useIsWideLayout,
  UserText,
  useTheme,
} from '../../ui';
import { OwnerGate } from '../rooms/owner-gate';
import { useRoom } from '../rooms/room-gate';
import { QrCode } from './qr-code';
import { useInvitationUrl } from './use-invitation-url';

/** Six of the widest letter fit into the column at this ratio. */
const CODE_FONT_SIZE_PER_WIDTH = 0.155;
const CODE_LINE_HEIGHT = 1.5;

function JoinInstructions({ url, width }: { url: string; width: number }): ReactNode {
  const { t } = useTranslation();
  const { title, joinCode } = useRoom();
  const isWide = useIsWideLayout();
  const textProps = { variant: isWide ? 'title' : 'body', align: 'center' } as const;
  const fontSize = width * CODE_FONT_SIZE_PER_WIDTH;
  return (
    <Column gap="lg" style={{ width }}>
      <Column>
        <UserText text={title} variant={isWide ? 'display' : 'title'} align="center" />
        <AppText {...textProps} color="secondaryText">
          {t('invitations.scan')}
        </AppText>
      </Column>
      <Column>
        <AppText {...textProps} color="secondaryText">
          {joinCode ? t('invitations.orEnterCode') : t('invitations.orBrowse')}
        </AppText>
        {joinCode ? (
          <AppText
            variant="display"
            color="primary"
            align="center"
            direction="ltr"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * CODE_LINE_HEIGHT }}
          >
            {joinCode}
          </AppText>
        ) : null}
        <AppText {...textProps} direction="ltr">
          {new URL(url).host}
        </AppText>
      </Column>
    </Column>
  );
}

function InvitationPoster(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const url = useInvitationUrl();
  if (useRoom().archived) return <EmptyState icon={Archive} title={t('restrictions.archived')} />;

  // The header and a wide window's tabs take part of the window. A hidden screen measures 0.
  const { width, height } = layout?.width ? layout : windowSize;
  const isLandscape = width > height;
  const cellSize = isLandscape ? Math.min(width / 2, height) : Math.min(width, height / 2);
  const size = cellSize - 2 * spacing.xl;
  return (
    <ScrollView
      contentContainerStyle={[styles.poster, isLandscape && styles.landscape]}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      <QrCode text={url} label={t('invitations.qrLabel')} size={size} />
      <JoinInstructions url={url} width={isLandscape ? size : width - 2 * spacing.xl} />
    </ScrollView>
  );
}

export function InvitationQrScreen({ route }: RouteProps<'InvitationQr'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnerGate roomId={route.params.roomId}>
      <Screen title={t('invitations.title')}>
        <InvitationPoster />
      </Screen>
    </OwnerGate>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  poster: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  landscape: { flexDirection: 'row' },
}));
