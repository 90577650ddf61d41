/** The area of a picture in a message. It has its final size before the picture loads. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, createStyles, getWashColor } from '../../ui';
import { useMediaWidth } from './card-layout';
import { Image } from './lazy-image';

const MIN_WIDTH = 160;
const MIN_HEIGHT = 96;
const MAX_HEIGHT = 320;

interface PictureFrameProps {
  dimensions: { width?: number | null; height?: number | null };
  uri: string | null;
  /** Centred over the picture. */
  children?: ReactNode;
}

export function PictureFrame({ dimensions, uri, children }: PictureFrameProps): ReactNode {
  const styles = useStyles();
  const maxWidth = useMediaWidth();
  const aspectRatio = (dimensions.width ?? 1) / (dimensions.height ?? 1);
  const height = Math.round(Math.max(MIN_HEIGHT, Math.min(MAX_HEIGHT, maxWidth / aspectRatio)));
  const minWidth = Math.round(Math.max(MIN_WIDTH, Math.min(maxWidth, height * aspectRatio)));
  return (
    <View style={[styles.frame, { minWidth, height }]}>
      {/* The library's disk cache would keep a copy after the message is deleted. */}
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

export function PictureBadge({ text }: { text: string }): ReactNode {
  return (
    <View style={useStyles().badge}>
      <AppText variant="captionStrong" color="onMedia" numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card - spacing.xs,
    backgroundColor: getWashColor(colors.text),
  },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    start: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
