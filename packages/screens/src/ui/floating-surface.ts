import type { ViewStyle } from 'react-native';
import type { Theme } from './theme';

/** For what lies over other content. A shadow does not show in the dark theme, so a fill does. */
export function getFloatingSurfaceStyle({
  colors,
  isDark,
}: Pick<Theme, 'colors' | 'isDark'>): ViewStyle {
  return {
    borderWidth: 1,
    borderColor: isDark ? colors.outline : colors.divider,
    backgroundColor: isDark ? colors.mutedSurface : colors.surface,
    boxShadow: `0 6px 20px -8px ${colors.scrim}`,
  };
}
