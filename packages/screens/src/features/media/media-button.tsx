/** The round button of a media card, and the ring that shows a transfer's progress on it. */
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { createStyles, IconButton, useTheme, type IconSource } from '../../ui';
import type { CardColors } from './card-layout';

const RING_WIDTH = 3;
const RING_RADIUS = 18;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** A transfer that has not begun still shows the start of its ring. */
const MIN_VISIBLE_FRACTION = 0.04;

interface MediaButtonProps {
  icon: IconSource;
  label: string;
  colors: CardColors;
  onPress: () => void;
}

export function MediaButton({ colors, ...props }: MediaButtonProps): ReactNode {
  const backgroundColor = useTheme().colors[colors.accent];
  return <IconButton {...props} color={colors.onAccent} style={{ backgroundColor }} />;
}

interface TransferButtonProps {
  direction: 'upload' | 'download';
  /** From 0 to 1. */
  fraction: number;
  colors: CardColors;
  onCancel: () => void;
}

export function TransferButton({
  direction,
  fraction,
  colors,
  onCancel,
}: TransferButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const size = theme.sizes.touchTarget;
  const isUpload = direction === 'upload';
  const cancelLabel = isUpload ? t('files.cancelUpload') : t('files.cancelDownload');
  return (
    <View>
      <MediaButton icon={X} label={cancelLabel} colors={colors} onPress={onCancel} />
      <View
        accessible
        role="progressbar"
        aria-label={isUpload ? t('files.uploading') : t('files.downloading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        style={styles.ring}
      >
        <Svg width={size} height={size}>
          <Circle
            cx={size / 2}
            cy={size / 2}
            r={RING_RADIUS}
            fill="none"
            stroke={theme.colors[colors.onAccent]}
            strokeWidth={RING_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[Math.max(fraction, MIN_VISIBLE_FRACTION) * RING_LENGTH, RING_LENGTH]}
          />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  ring: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
}));
