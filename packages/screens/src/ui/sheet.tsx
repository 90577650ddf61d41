/** A bottom sheet on a phone and a dialog on a wide screen. Render it only while it is open. */
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../app/contexts';
import { UserText } from './app-text';
import { IconButton } from './button';
import { Column, Row } from './card';
import { DirectionView } from './direction-view';
import { createStyles, useIsWideLayout } from './theme';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Removes the side padding, for a menu of `ListRow`s. */
  isMenu?: boolean;
  children?: ReactNode;
}

/** iOS presents one modal at a time, so a sheet waits a frame for the one that it replaces. */
function useCanPresent(): boolean {
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (canPresent) return undefined;
    const frame = requestAnimationFrame(() => setCanPresent(true));
    return () => cancelAnimationFrame(frame);
  }, [canPresent]);
  return canPresent;
}

/**
 * iOS cannot present a modal or a system picker while another modal animates away, so sheets close
 * without an animation.
 */
export function Sheet({ title, onClose, isMenu, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { KeyboardSpacer } = useDevice();
  const insets = useSafeAreaInsets();
  const isDialog = useIsWideLayout();
  const canPresent = useCanPresent();
  const frameInsets = {
    marginTop: insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={canPresent}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardSpacer style={styles.scrim}>
        <DirectionView style={[styles.frame, isDialog && styles.dialogFrame, frameInsets]}>
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View style={[styles.panel, isDialog ? styles.dialog : { paddingBottom: insets.bottom }]}>
            <Row style={styles.header}>
              <Column fill>
                <UserText role="heading" variant="heading" text={title} numberOfLines={3} />
              </Column>
              <IconButton
                icon={X}
                color="secondaryText"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={isMenu ? styles.menu : styles.content}
            >
              {children}
            </ScrollView>
          </View>
        </DirectionView>
      </KeyboardSpacer>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', paddingTop: spacing.xl },
  dialogFrame: { alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  dialog: { width: sizes.dialogWidth, borderRadius: radii.card },
  header: { paddingStart: spacing.lg, paddingEnd: spacing.xs, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  menu: { paddingBottom: spacing.sm },
}));
