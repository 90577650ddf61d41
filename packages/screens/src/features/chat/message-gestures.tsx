/** A long press or a right click opens a message's menu, and a swipe replies to it. */
import Reply from 'lucide-react-native/icons/reply';
import { memo, useMemo, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, MouseButton, PointerType } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { findPostingRestriction, type Message } from '@halaqa/contract';
import { useDirection } from '../../i18n/language';
import { createStyles, Icon, useIsWideLayout } from '../../ui';
import { useParticipation } from '../rooms/room-gate';
import { useChatCommands } from './chat-commands';
import { RowHoverArea } from './message-menu-button';

const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_REPLY_DISTANCE = 48;
const MAX_SWIPE_DISTANCE = 72;
const MAX_VERTICAL_DISTANCE = 12;
/** A horizontal drag on these belongs to the player's seek bar. */
const PLAYABLE_MIME_TYPE = /^(audio|video)\//;

interface MessageGesturesProps extends Pick<ViewProps, 'style' | 'children'> {
  /** Undefined while the message is in the outbox. */
  message: Message | undefined;
}

interface GestureAreaProps extends Pick<ViewProps, 'style' | 'children'> {
  isSent: boolean;
  isSystem: boolean;
  isPlayable: boolean;
  onOpenMenu: () => void;
  onReply: () => void;
}

async function resetOffset(offset: Animated.Value): Promise<void> {
  const useNativeDriver = Platform.OS !== 'web';
  if (await AccessibilityInfo.isReduceMotionEnabled()) offset.setValue(0);
  else Animated.spring(offset, { toValue: 0, bounciness: 0, useNativeDriver }).start();
}

const GestureArea = memo(function GestureArea(props: GestureAreaProps): ReactNode {
  const { isSent, isSystem, isPlayable, onOpenMenu, onReply, style, children } = props;
  const styles = useStyles();
  // Towards the start side, so that it never competes with the swipe that goes back.
  const swipeSign = useDirection() === 'rtl' ? 1 : -1;
  // On a wide window, a drag selects text.
  const isWide = useIsWideLayout();
  const participation = useParticipation();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isReplyArmed, setIsReplyArmed] = useState(false);
  const isLongPress = useRef(false);
  const hasMenu = isSent && (!isSystem || participation.isOwner);
  const canSwipe =
    isSent && !isSystem && !isPlayable && !isWide && !findPostingRestriction(participation);

  const gesture = useMemo(() => {
    // In a browser, a key press on a button inside the message also starts these gestures.
    function showMenu({ pointerType }: { pointerType: PointerType }): void {
      if (hasMenu && pointerType !== PointerType.KEY) onOpenMenu();
    }
    const swipe = Gesture.Pan()
      .runOnJS(true)
      .enabled(canSwipe)
      .activeOffsetX(swipeSign * SWIPE_ACTIVATION_DISTANCE)
      .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
      .onUpdate(({ translationX }) => {
        const distance = Math.min(Math.max(swipeSign * translationX, 0), MAX_SWIPE_DISTANCE);
        translateX.setValue(swipeSign * distance);
        setIsReplyArmed(distance >= SWIPE_REPLY_DISTANCE);
      })
      .onEnd(({ translationX }, isCompleted) => {
        const isFarEnough = swipeSign * translationX >= SWIPE_REPLY_DISTANCE;
        if (isCompleted && isFarEnough) onReply();
        setIsReplyArmed(false);
        void resetOffset(translateX);
      });
    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .onStart(event => {
        isLongPress.current = true;
        showMenu(event);
      });
    // `mouseButton` does not filter touches on Android and iOS, where this would take every tap.
    const rightClick = Gesture.Tap()
      .runOnJS(true)
      .enabled(Platform.OS === 'web')
      .mouseButton(MouseButton.RIGHT)
      .onStart(showMenu);
    return Gesture.Race(swipe, longPress, rightClick);
  }, [canSwipe, hasMenu, onOpenMenu, onReply, swipeSign, translateX]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y" userSelect={isWide ? 'text' : 'none'}>
      <RowHoverArea
        collapsable={false}
        onTouchStart={() => (isLongPress.current = false)}
        // A browser would turn the release into a click on the menu that opened under the finger.
        onTouchEnd={event => isLongPress.current && event.preventDefault()}
        style={[styles.frame, style]}
      >
        {isReplyArmed && (
          <View style={styles.replyHint}>
            <Icon source={Reply} color="primary" isDirectional />
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>
      </RowHoverArea>
    </GestureDetector>
  );
});

/** With the same `style` and `children`, a recycled row keeps its gesture handlers as they are. */
export function MessageGestures({ message, ...props }: MessageGesturesProps): ReactNode {
  const { openMenu, startReply } = useChatCommands();
  return (
    <GestureArea
      {...props}
      isSent={message?.state === 'sent'}
      isSystem={message?.type === 'system'}
      isPlayable={PLAYABLE_MIME_TYPE.test(message?.attachment?.mimeType ?? '')}
      onOpenMenu={useLatestCallback(() => message && openMenu(message.id))}
      onReply={useLatestCallback(() => message && startReply(message.id))}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: { overflow: 'hidden' },
  replyHint: { position: 'absolute', top: 0, bottom: 0, end: spacing.lg, justifyContent: 'center' },
}));
