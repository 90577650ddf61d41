/** The small picture of a photo or GIF in a list. An icon shows until it has loaded. */
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useMemo, type ReactNode } from 'react';
import type { Message } from '@halaqa/contract';
import { AVATAR_SIZES, createStyles, IconAvatar } from '../../ui';
import { useLoadedMedia } from '../media/use-media-file';

export function PhotoThumbnail({ message }: { message: Message }): ReactNode {
  const styles = useStyles();
  const { roomId, seq, attachment } = message;
  const { uri } = useLoadedMedia(
    useMemo(
      () => (attachment ? { roomId, seq, attachment, variant: 'thumbnail' } : null),
      [roomId, seq, attachment]
    )
  );
  if (!uri) return <IconAvatar icon={ImageIcon} size="large" />;
  // The library's disk cache would keep a copy after the message is deleted.
  return <Image source={{ uri }} accessibilityLabel="" cachePolicy="memory" style={styles.image} />;
}

const useStyles = createStyles(({ radii, spacing }) => ({
  image: {
    width: AVATAR_SIZES.large,
    height: AVATAR_SIZES.large,
    borderRadius: radii.card - spacing.xs,
  },
}));
