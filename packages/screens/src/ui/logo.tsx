/** The Halaqa mark: a study circle of seven people around a speech bubble. */
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from './theme';

const SEAT_COUNT = 7;
const SEAT_ORBIT = 38;

const SEATS = Array.from({ length: SEAT_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / SEAT_COUNT;
  return {
    cx: 50 + SEAT_ORBIT * Math.sin(angle),
    cy: 52 - SEAT_ORBIT * Math.cos(angle),
    r: index === 0 ? 11 : 7.5,
  };
});

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {SEATS.map((seat, index) => (
        <Circle key={index} {...seat} fill={index === 0 ? colors.text : colors.primary} />
      ))}
      <Path
        d="M50 33a19 19 0 0 1 19 19v15a4 4 0 0 1-4 4H50a19 19 0 0 1 0-38Z"
        fill={colors.primary}
      />
    </Svg>
  );
}
