/**
 * An image that zooms by pinch, double tap or button, and is dismissed by a swipe. While zoomed, it
 * pans by a drag, or by a tap on the point to centre.
 */
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStyles } from '../../ui';
import { CARD_COLORS } from './card-layout';
import { Image } from './lazy-image';
import { MediaButton } from './media-button';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

/** `x` and `y` are the offset of the image's centre from the frame's. */
interface Transform {
  scale: number;
  x: number;
  y: number;
}

const IDENTITY: Transform = { scale: 1, x: 0, y: 0 };

interface ZoomableImageProps {
  uri: string;
  aspectRatio: number;
  label: string;
  onDismiss: () => void;
}

function clampOffset(offset: number, imageLength: number, frameLength: number): number {
  const limit = Math.max(0, (imageLength - frameLength) / 2);
  return Math.max(-limit, Math.min(limit, offset));
}

export function ZoomableImage({
  uri,
  aspectRatio,
  label,
  onDismiss,
}: ZoomableImageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [animatedScale] = useState(() => new Animated.Value(1));
  const [animatedOffset] = useState(() => new Animated.ValueXY());
  const transform = useRef(IDENTITY);

  function applyTransform({ scale, x, y }: Transform): void {
    const imageWidth = Math.min(frame.width, frame.height * aspectRatio) * scale;
    const offset = {
      x: clampOffset(x, imageWidth, frame.width),
      y: clampOffset(y, imageWidth / aspectRatio, frame.height),
    };
    transform.current = { scale, ...offset };
    animatedScale.setValue(scale);
    animatedOffset.setValue(offset);
  }

  /** Keeps the image's point under (`focalX`, `focalY`) in place. */
  function zoomTo(targetScale: number, focalX: number, focalY: number): void {
    const { scale: previousScale, x, y } = transform.current;
    const scale = Math.max(1, Math.min(MAX_SCALE, targetScale));
    const shiftOffset = (offset: number, focal: number): number =>
      focal + ((offset - focal) * scale) / previousScale;
    applyTransform({
      scale,
      x: shiftOffset(x, focalX - frame.width / 2),
      y: shiftOffset(y, focalY - frame.height / 2),
    });
  }

  function toggleZoom(focalX: number, focalY: number): void {
    zoomTo(transform.current.scale > 1 ? 1 : DOUBLE_TAP_SCALE, focalX, focalY);
  }

  function centerPoint(pointX: number, pointY: number): void {
    const { scale, x, y } = transform.current;
    applyTransform({ scale, x: x + frame.width / 2 - pointX, y: y + frame.height / 2 - pointY });
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomTo(transform.current.scale * scaleChange, focalX, focalY)
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(({ x, y }) => toggleZoom(x, y));
  const singleTap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => centerPoint(x, y));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY, translationY }) => {
      const { scale, x, y } = transform.current;
      if (scale > 1) applyTransform({ scale, x: x + changeX, y: y + changeY });
      else animatedOffset.setValue({ x: 0, y: translationY });
    })
    .onEnd(({ translationY }) => {
      if (transform.current.scale > 1) return;
      if (Math.abs(translationY) > DISMISS_DISTANCE) onDismiss();
      else applyTransform(IDENTITY);
    });

  const animatedStyle = {
    transform: [...animatedOffset.getTranslateTransform(), { scale: animatedScale }],
  };
  const taps = Gesture.Exclusive(doubleTap, singleTap);
  return (
    <>
      <GestureDetector gesture={Gesture.Race(taps, Gesture.Simultaneous(pinch, pan))}>
        <View
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          <Animated.View style={[styles.image, animatedStyle]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <MediaButton
          icon={ZoomIn}
          label={t('media.zoom')}
          colors={CARD_COLORS.picture}
          onPress={() => toggleZoom(frame.width / 2, frame.height / 2)}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Without pointer events a browser cannot start its own image drag in place of the pan.
  image: { flex: 1, pointerEvents: 'none' },
  zoomButton: { position: 'absolute', end: spacing.xs, bottom: spacing.lg },
}));
