/** A navigation container with the app's theme, direction and title. */
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirection } from '../i18n/language';
import { useTheme } from '../ui';

interface NavigationRootProps<Routes extends object> {
  linking?: LinkingOptions<Routes>;
  /** Shown in the title of the browser's tab. */
  unreadCount?: number;
  children: ReactNode;
}

export function NavigationRoot<Routes extends object>({
  linking,
  unreadCount = 0,
  children,
}: NavigationRootProps<Routes>): ReactNode {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    const { primary, background, text, surface, divider } = colors;
    return {
      ...base,
      colors: { primary, background, text, card: surface, border: divider, notification: primary },
    };
  }, [isDark, colors]);

  function formatTitle(options: { title?: string } | undefined): string {
    const title = [options?.title, t('common.appName')].filter(Boolean).join(' · ');
    return unreadCount > 0 ? `(${unreadCount}) ${title}` : title;
  }

  return (
    <NavigationContainer
      theme={theme}
      direction={useDirection()}
      linking={linking}
      documentTitle={{ formatter: formatTitle }}
    >
      {children}
    </NavigationContainer>
  );
}
