/** A decorative Lucide icon. Import each one from `lucide-react-native/icons/<name>`. */
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDirection } from '../i18n/language';
import { useTheme, type ColorRole } from './theme';

export type IconSource = LucideIcon;

const ICON_SIZES = { small: 14, medium: 20, large: 24, huge: 36 };

export interface IconProps {
  source: IconSource;
  size?: keyof typeof ICON_SIZES;
  color?: ColorRole;
  /** For an icon that points along the reading direction, such as an arrow. */
  isDirectional?: boolean;
}

export function Icon({
  source: Source,
  size = 'medium',
  color = 'text',
  isDirectional,
}: IconProps): ReactNode {
  const isMirrored = useDirection() === 'rtl' && isDirectional;
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Source size={ICON_SIZES[size]} color={useTheme().colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
