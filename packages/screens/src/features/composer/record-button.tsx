/** The microphone: hold to record, slide aside to cancel, slide up or tap to record hands-free. */
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import { useDirection } from '../../i18n/language';
import { createStyles, Icon, IconButton, useTheme } from '../../ui';
import type { VoiceNote } from './use-voice-note';

const CANCEL_DISTANCE = 100;
const LOCK_DISTANCE = 70;
const HELD_SCALE = 1.25;

export function RecordButton({ voice }: { voice: VoiceNote }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes } = useTheme();
  const cancelSign = useDirection() === 'rtl' ? 1 : -1;
  const [offset] = useState(() => new Animated.ValueXY());
  const beganAsSendButton = useRef(false);
  const { state, session } = voice;
  const isSendButton = state.phase !== 'idle' && !state.isHeld;

  function handleMove(translationX: number, translationY: number): void {
    if (!session.getState().isHeld) return;
    const sideways = Math.max(0, translationX * cancelSign);
    const upwards = Math.max(0, -translationY);
    if (sideways > CANCEL_DISTANCE) session.discard();
    else if (upwards > LOCK_DISTANCE) session.lock();
    if (!session.getState().isHeld) offset.setValue({ x: 0, y: 0 });
    else if (sideways > upwards) offset.setValue({ x: sideways * cancelSign, y: 0 });
    else offset.setValue({ x: 0, y: -upwards });
  }

  function handleRelease(isInterrupted: boolean, distance: number): void {
    offset.setValue({ x: 0, y: 0 });
    if (beganAsSendButton.current) {
      if (!isInterrupted && distance < sizes.control) voice.send();
    } else if (session.getState().isHeld) {
      if (!isInterrupted && session.isLongHold()) voice.send();
      else session.lock();
    }
  }

  const hold = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => {
      beganAsSendButton.current = session.getState().phase !== 'idle';
      if (!beganAsSendButton.current) voice.start({ isHeld: true });
    })
    .onUpdate(event => handleMove(event.translationX, event.translationY))
    .onFinalize(event =>
      handleRelease(
        event.state === State.CANCELLED,
        Math.hypot(event.translationX, event.translationY)
      )
    );

  const transform = [...offset.getTranslateTransform(), { scale: state.isHeld ? HELD_SCALE : 1 }];
  return (
    <GestureDetector gesture={hold}>
      {/* Pointers reach only the gesture. The button inside serves keyboards and screen readers. */}
      <View style={styles.gestureArea}>
        {state.isHeld && (
          <View style={styles.lockHint}>
            <Icon source={Lock} color="secondaryText" />
            <Icon source={ChevronUp} color="secondaryText" />
          </View>
        )}
        <Animated.View style={{ transform }}>
          <IconButton
            variant="primary"
            icon={isSendButton ? SendHorizontal : Mic}
            isDirectional={isSendButton}
            isPending={state.phase === 'sending'}
            label={isSendButton ? t('composer.sendVoice') : t('composer.record')}
            onPress={() => (isSendButton ? voice.send() : voice.start({ isHeld: false }))}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  gestureArea: { alignItems: 'center', pointerEvents: 'box-only' },
  lockHint: {
    position: 'absolute',
    bottom: LOCK_DISTANCE,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
