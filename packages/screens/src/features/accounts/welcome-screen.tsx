import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDevice, usePreferences } from '../../app/contexts';
import { usePendingUrl } from '../../navigation/pending-url';
import { useAppNavigation } from '../../navigation/routes';
import {
  AppText,
  Button,
  Card,
  Column,
  createStyles,
  IconAvatar,
  Row,
  ScreenScroll,
  useIsWideLayout,
  type IconSource,
} from '../../ui';
import { parseInvitationUrl } from '../invitations/invitation-url';
import { PendingInvitationCard } from '../invitations/pending-invitation-card';
import { Brand } from './brand';
import { LanguageSwitch } from './language-switch';
import { ServerAddressSheet } from './lazy-server-address-sheet';

const LOGO_HEIGHT_PERCENT = 12;

function BenefitCard({
  icon,
  title,
  text,
}: {
  icon: IconSource;
  title: string;
  text: string;
}): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconAvatar icon={icon} />
        <Column fill>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="secondaryText">
            {text}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

function Benefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <BenefitCard
        icon={MessagesSquare}
        title={t('welcome.chatTitle')}
        text={t('welcome.chatText')}
      />
      <BenefitCard
        icon={ClipboardCheck}
        title={t('welcome.workTitle')}
        text={t('welcome.workText')}
      />
    </Column>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const { server, getResponsiveHeight } = useDevice();
  const { serverUrl } = usePreferences();
  const invitation = parseInvitationUrl(usePendingUrl());
  const [isEditingServer, setIsEditingServer] = useState(false);
  return (
    <SafeAreaView style={styles.screen}>
      <ScreenScroll>
        <Column gap="xl" style={styles.page}>
          <Column style={styles.language}>
            <LanguageSwitch />
          </Column>
          {!isWide && <Brand logoSize={getResponsiveHeight(LOGO_HEIGHT_PERCENT)} />}
          <Column gap="xl" style={isWide && styles.centered}>
            {invitation ? <PendingInvitationCard invitation={invitation} /> : <Benefits />}
            <Column gap="xs">
              {serverUrl !== '' && (
                <>
                  <Button
                    label={t('accounts.createAccount')}
                    onPress={() => navigation.navigate('SignUp')}
                  />
                  <Button
                    variant="plain"
                    label={t('accounts.signIn')}
                    onPress={() => navigation.navigate('SignIn')}
                  />
                </>
              )}
              {server.isEditable && (
                <Button
                  icon={Server}
                  variant={serverUrl ? 'plain' : 'primary'}
                  label={serverUrl ? new URL(serverUrl).host : t('welcome.chooseServer')}
                  onPress={() => setIsEditingServer(true)}
                />
              )}
            </Column>
          </Column>
        </Column>
      </ScreenScroll>
      {isEditingServer && <ServerAddressSheet onClose={() => setIsEditingServer(false)} />}
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  screen: { flex: 1 },
  page: { flexGrow: 1, width: '100%', maxWidth: sizes.dialogWidth, alignSelf: 'center' },
  language: { alignSelf: 'center', width: 240 },
  centered: { flexGrow: 1, justifyContent: 'center' },
}));
