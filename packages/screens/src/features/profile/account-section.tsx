import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow, Section } from '../../ui';
import { SignOutSheet } from './sign-out-sheet';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <>
      <Section>
        <ListRow
          icon={LogOut}
          isIconDirectional
          title={t('profile.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          isDestructive
          hasChevron
          icon={UserRoundX}
          title={t('profile.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
