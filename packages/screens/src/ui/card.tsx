/** Containers: a card, a titled group of rows, and plain stacks with a gap. */
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from './app-text';
import { createStyles, useTheme, type Theme } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof Theme['spacing'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: StackProps): ReactNode {
  const styles = useStyles();
  const { spacing } = useTheme();
  return <View {...props} style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactNode {
  const styles = useStyles();
  return <Column {...props} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, styles.padded, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="secondaryText" style={useStyles().title}>
      {children}
    </AppText>
  );
}

/** Shows its children as the rows of one card, with dividers between them. */
export function Section({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(child => isValidElement(child));
  return (
    <Column gap="sm">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={styles.surface}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  surface: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
  title: { paddingHorizontal: spacing.xs },
}));
