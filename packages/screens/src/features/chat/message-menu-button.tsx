/** The way to a message's menu for a mouse, a keyboard and a screen reader. */
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { createContext, memo, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { Message } from '@halaqa/contract';
import { createStyles, Icon, Touchable } from '../../ui';
import { useChatCommands } from './chat-commands';

const RowHoverContext = createContext(false);

/** While a mouse is over this view, the menu button inside it shows its icon. */
export function RowHoverArea(props: ViewProps): ReactNode {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <RowHoverContext value={isHovered}>
      <View
        {...props}
        onPointerEnter={({ nativeEvent }) => setIsHovered(nativeEvent.pointerType === 'mouse')}
        onPointerLeave={() => setIsHovered(false)}
      />
    </RowHoverContext>
  );
}

/** At rest the button is empty rather than transparent, because VoiceOver skips an opacity of 0. */
function MenuIcon({ isFocused }: { isFocused: boolean }): ReactNode {
  const isHovered = useContext(RowHoverContext);
  return (isHovered || isFocused) && <Icon source={Ellipsis} color="secondaryText" />;
}

const MenuButton = memo(function MenuButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Touchable
      aria-label={t('chat.messageMenu')}
      onPress={onPress}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={styles.button}
    >
      <MenuIcon isFocused={isFocused} />
    </Touchable>
  );
});

export function MessageMenuButton({ message }: { message: Message | undefined }): ReactNode {
  const styles = useStyles();
  const { openMenu } = useChatCommands();
  const handlePress = useLatestCallback(() => message && openMenu(message.id));
  if (message?.state !== 'sent') return <View style={styles.button} />;
  return <MenuButton onPress={handlePress} />;
}

const useStyles = createStyles(({ radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
}));
