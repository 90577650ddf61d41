/** The floating button that leads to the newest message, with the number still unread. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, CountBadge, createStyles, IconButton } from '../../ui';
import { useRoomSelector } from '../rooms/room-gate';

export function JumpToLatest({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useRoomSelector(room => room.unreadCount);
  return (
    <Column gap="xs" style={styles.frame}>
      {count > 0 && <CountBadge count={count} label={t('rooms.unreadCount', { count })} />}
      <IconButton
        icon={ChevronDown}
        label={t('chat.jumpToLatest')}
        onPress={onPress}
        style={styles.button}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  frame: { position: 'absolute', end: spacing.md, bottom: spacing.md, alignItems: 'center' },
  button: {
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 12px -6px ${colors.scrim}`,
  },
}));
