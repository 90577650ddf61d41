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

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  target: {
    position: 'absolute',
    bottom: 0,
    // Its parent is the field's row, and it also covers the buttons at both ends of that.
    start: -spacing.xs,
    end: -(sizes.control + spacing.sm),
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
