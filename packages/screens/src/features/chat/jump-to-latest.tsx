/** The floating button that leads to the newest message, with the number still unread. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, CountBadge, createStyles, getFloatingSurfaceStyle, IconButton } from '../../ui';
import { useRoomSelector } from '../rooms/room-gate';

interface JumpToLatestProps {
  onPress: () => void;
}

export const JumpToLatest = memo(function JumpToLatest({ onPress }: JumpToLatestProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useRoomSelector(room => room.unreadCount);
  return (
    <Column gap="xxs" style={styles.frame}>
      {count > 0 && (
        <View style={styles.badgeOutline}>
          <CountBadge count={count} label={t('rooms.unreadCount', { count })} />
        </View>
      )}
      <IconButton
        icon={ChevronDown}
        label={t('chat.jumpToLatest')}
        onPress={onPress}
        style={styles.button}
      />
    </Column>
  );
});

const useStyles = createStyles(({ colors, isDark, radii, spacing }) => ({
  frame: { position: 'absolute', end: spacing.md, bottom: spacing.md, alignItems: 'center' },
  // The badge has the colour of the user's own messages, which pass under it.
  badgeOutline: {
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  button: getFloatingSurfaceStyle({ colors, isDark }),
}));
