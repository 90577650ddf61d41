import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectUnsentCount, selectUser } from '@halaqa/client';
import { useAccountSelector, useClient } from '../../app/contexts';
import {
  Avatar,
  Column,
  ConfirmSheet,
  ListRow,
  Notice,
  Screen,
  ScreenScroll,
  Section,
  SectionTitle,
  Tag,
} from '../../ui';
import { LanguageSwitch } from '../accounts/language-switch';

function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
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

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useAccountSelector(selectUser);
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen isTab title={t('profile.title')}>
      <ScreenScroll>
        <Section>
          <ListRow
            leading={<Avatar id={user.id} name={user.alias} size="large" />}
            title={user.fullName}
            description={user.email}
            trailing={<Tag label={t(`roles.${user.role}`)} />}
          />
          <ListRow title={t('accounts.alias')} description={user.alias} />
        </Section>
        <Column gap="sm">
          <SectionTitle>{t('profile.language')}</SectionTitle>
          <LanguageSwitch />
        </Column>
        <Section>
          <ListRow
            isDestructive
            icon={LogOut}
            title={t('profile.signOut')}
            onPress={() => setIsSigningOut(true)}
          />
        </Section>
      </ScreenScroll>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
