import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScroll } from '../../ui';
import { MoodleAccountSection } from '../moodle/moodle-account-section';
import { NotificationsSection } from '../notifications/notifications-section';
import { AccountSection } from './account-section';
import { IdentitySection } from './identity-section';
import { LanguageSection } from './language-section';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('profile.title')}>
      <ScreenScroll>
        <IdentitySection />
        <LanguageSection />
        <MoodleAccountSection />
        <NotificationsSection />
        <AccountSection />
      </ScreenScroll>
    </Screen>
  );
}
