/** Fades both sides of its children. The mask has no state, because Android caches its bitmap. */
import MaskedView from '@react-native-masked-view/masked-view';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { EdgeFadeProps } from '@halaqa/screens';

function OpacityRamp({ width, leftOpacity }: { width: number; leftOpacity: 0 | 1 }): ReactNode {
  return (
    <Svg width={width} height="100%">
      <Defs>
        <LinearGradient id="ramp" x1="0" y1="0" x2="1" y2="0">
          <Stop offset={0} stopColor="black" stopOpacity={leftOpacity} />
          <Stop offset={1} stopColor="black" stopOpacity={1 - leftOpacity} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#ramp)" />
    </Svg>
  );
}

export function EdgeFade({ fadeWidth, children }: EdgeFadeProps): ReactNode {
  const mask = (
    <View style={styles.mask}>
      <OpacityRamp width={fadeWidth} leftOpacity={0} />
      <View style={styles.opaque} />
      <OpacityRamp width={fadeWidth} leftOpacity={1} />
    </View>
  );
  return <MaskedView maskElement={mask}>{children}</MaskedView>;
}

const styles = StyleSheet.create({
  // A gradient is not mirrored in a right-to-left layout, so the row must not be either.
  mask: { flex: 1, flexDirection: 'row', direction: 'ltr' },
  opaque: { flex: 1, backgroundColor: 'black' },
});
