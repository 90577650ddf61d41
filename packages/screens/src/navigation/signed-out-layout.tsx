/** On a wide window, puts the brand beside the screens before sign-in. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Brand } from '../features/accounts/brand';
import { createStyles, getWashColor, useIsWideLayout } from '../ui';

const LOGO_SIZE = 176;
const STACK_WIDTH = 480;

/** The stack keeps its position in the tree at every width, so resizing remounts no form. */
export function SignedOutLayout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.sideStack : styles.fullStack}>{children}</View>
      {isWide && (
        <View style={styles.brandPane}>
          <Brand logoSize={LOGO_SIZE} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fullStack: { flex: 1 },
  sideStack: { width: STACK_WIDTH },
  brandPane: { flex: 1, backgroundColor: getWashColor(colors.primary) },
}));
