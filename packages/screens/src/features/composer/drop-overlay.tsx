/** Covers the composer while files are dragged over the window. */
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, createStyles, IconAvatar } from '../../ui';

export function DropOverlay(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().target}>
      <IconAvatar icon={Upload} size="huge" />
      <AppText variant="heading" align="center">
        {t('composer.dropFiles')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  target: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    zIndex: 1,
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
