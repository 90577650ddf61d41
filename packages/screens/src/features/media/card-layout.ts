/** The size and colours of media inside a message card. */
import { useWindowDimensions } from 'react-native';
import { AVATAR_SIZES, useTheme, type ColorRole } from '../../ui';

export interface CardColors {
  /** Buttons and the played part of a track. */
  accent: ColorRole;
  onAccent: ColorRole;
  text: ColorRole;
  detail: ColorRole;
}

export const CARD_COLORS = {
  own: { accent: 'onPrimary', onAccent: 'primary', text: 'onPrimary', detail: 'onPrimary' },
  other: { accent: 'primary', onAccent: 'onPrimary', text: 'text', detail: 'secondaryText' },
  picture: { accent: 'scrim', onAccent: 'onMedia', text: 'onMedia', detail: 'onMedia' },
} satisfies Record<string, CardColors>;

export function useMediaWidth(): number {
  const { sizes, spacing } = useTheme();
  // A card shares its row with the sender's avatar and the menu button.
  const avatarWidth = spacing.md + AVATAR_SIZES.small + spacing.sm;
  const rowWidth = useWindowDimensions().width - avatarWidth - sizes.touchTarget;
  return Math.min(sizes.messageWidth, rowWidth) - 2 * spacing.xs;
}
