/** The pinned messages, side by side under the header. */
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDevice } from '../../app/contexts';
import { Column, createStyles, getWashColor, Icon, Touchable, UserText, useTheme } from '../../ui';
import { useChatCommands } from '../chat/chat-commands';
import { summarizeMessage } from '../chat/message-summary';
import { usePinnedMessages } from './use-pinned-messages';

/** Leaves part of the next pin in view on the narrowest phone. */
const MIN_PIN_WIDTH = 240;

export function PinnedBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const { EdgeFade } = useDevice();
  const { jumpTo, openMenu } = useChatCommands();
  const pins = usePinnedMessages();
  if (pins.length === 0) return null;
  return (
    <View role="group" aria-label={t('pins.title')} style={styles.bar}>
      <EdgeFade fadeWidth={spacing.lg}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {pins.map(pin => {
            const text = summarizeMessage(t, pin);
            return (
              <Touchable
                key={pin.id}
                aria-label={t('pins.pinnedMessage', { text })}
                onPress={() => jumpTo(pin.seq)}
                onLongPress={() => openMenu(pin.id)}
                style={styles.pin}
              >
                <Icon source={Pin} color="primary" />
                <Column fill>
                  <UserText text={text} variant="detail" numberOfLines={2} />
                </Column>
              </Touchable>
            );
          })}
        </ScrollView>
      </EdgeFade>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  pin: {
    flexGrow: 1,
    width: MIN_PIN_WIDTH,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: getWashColor(colors.primary),
  },
}));
