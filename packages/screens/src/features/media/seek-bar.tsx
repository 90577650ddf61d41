/** A track's timeline. Like every media timeline, it runs left to right in both languages. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDirection } from '../../i18n/language';
import { createStyles, useTheme, type ColorRole } from '../../ui';
import { formatDuration } from './format-duration';

const THUMB_SIZE = 14;
const TRACK_HEIGHT = 4;
/** Smaller than the distance at which a message's swipe begins, so that seeking wins. */
const DRAG_THRESHOLD = 3;
const STEP_SEC = 5;
/** By accessibility action and by key. */
const STEP_SIGNS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  color: ColorRole;
  onSeek: (positionSec: number) => void;
}

export function SeekBar({ positionSec, durationSec, color, onSeek }: SeekBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRtl = useDirection() === 'rtl';
  const backgroundColor = useTheme().colors[color];
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const clampPosition = (sec: number): number => Math.max(0, Math.min(durationSec, sec));
  const convertOffset = (x: number): number => clampPosition((x / width) * durationSec);
  const fraction = durationSec > 0 ? clampPosition(draggedSec ?? positionSec) / durationSec : 0;

  function stepPosition(name: string): void {
    const sign = STEP_SIGNS[name];
    if (sign) onSeek(clampPosition(positionSec + sign * STEP_SEC));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDraggedSec(convertOffset(x)))
    .onEnd(({ x }, isCompleted) => isCompleted && onSeek(convertOffset(x)))
    .onFinalize(() => setDraggedSec(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onSeek(convertOffset(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t('media.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={formatDuration(positionSec)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => stepPosition(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => stepPosition(nativeEvent.key)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.bar, isRtl && styles.unmirrored]}
      >
        <View style={[styles.track, { flexGrow: fraction, backgroundColor }]} />
        <View style={[styles.thumb, { backgroundColor }]} />
        <View
          style={[styles.track, styles.remaining, { flexGrow: 1 - fraction, backgroundColor }]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  bar: { flex: 1, height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  unmirrored: { flexDirection: 'row-reverse' },
  track: { height: TRACK_HEIGHT, borderRadius: radii.full },
  remaining: { opacity: 0.35 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -TRACK_HEIGHT / 2,
    borderRadius: radii.full,
  },
}));
