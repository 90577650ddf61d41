import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { LOGO_PATHS, LOGO_SIZE } from './logo-paths';
import { useTheme } from './theme';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <Path d={LOGO_PATHS.body} fill={colors.primary} />
      <Path d={LOGO_PATHS.speaker} fill={colors.text} />
    </Svg>
  );
}
