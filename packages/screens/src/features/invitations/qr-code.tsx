/** Draws a QR code. It is black on white in both themes, because scanners expect that. */
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const QUIET_ZONE_MODULES = 4;

function buildModulePath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

interface QrCodeProps {
  text: string;
  label: string;
  size: number;
}

export function QrCode({ text, label, size }: QrCodeProps): ReactNode {
  const { moduleCount, path } = useMemo(() => {
    const code = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES });
    return { moduleCount: code.size, path: buildModulePath(code.data) };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} rx={1.5} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
