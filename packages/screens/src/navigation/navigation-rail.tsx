/** The tabs of a wide window, in a column at its start edge. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LanguageButton } from '../features/accounts/language-button';
import { AppText, createStyles, getWashColor, Icon, Logo, Touchable } from '../ui';
import { useAppNavigation } from './routes';
import { TABS } from './tabs';

const LOGO_SIZE = 36;

export function NavigationRail({ selectedTab }: { selectedTab: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <SafeAreaView style={styles.rail}>
      <Logo size={LOGO_SIZE} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, titleKey, icon }) => {
          const isSelected = name === selectedTab;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate('Home', { screen: name })}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon source={icon} size="large" color={color} />
              <AppText variant="captionStrong" color={color} align="center">
                {t(titleKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <LanguageButton />
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  rail: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderEndWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { flex: 1, gap: spacing.xs },
  tab: {
    minWidth: 64,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selectedTab: { backgroundColor: getWashColor(colors.primary) },
}));
