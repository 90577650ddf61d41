/** Text in the app's typeface, aligned by the layout direction. */
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { detectTextDirection, type TextDirection } from '@halaqa/contract';
import { useDirection } from '../i18n/language';
import { createStyles, type ColorRole, type TextVariant } from './theme';

type Alignment = 'start' | 'center' | 'end';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: Alignment;
  /** The base direction of the text, if it may differ from the interface's. */
  direction?: TextDirection;
}

const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };

/** React Native mirrors `left` and `right` in a right-to-left layout; a browser does not. */
export function getAlignmentStyle(align: Alignment, layoutDirection: TextDirection): TextStyle {
  if (align === 'center') return alignments.center;
  const startsAtRight = Platform.OS === 'web' && layoutDirection === 'rtl';
  return (align === 'start') === startsAtRight ? alignments.right : alignments.left;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  direction,
  style,
  children,
  ...props
}: AppTextProps): ReactNode {
  const layoutDirection = useDirection();
  const writingDirection = direction ?? layoutDirection;
  return (
    <Text
      {...props}
      dir={writingDirection}
      style={[
        useVariants()[variant],
        useColors()[color],
        getAlignmentStyle(align, layoutDirection),
        directions[writingDirection],
        style,
      ]}
    >
      {/* Android ignores writingDirection and follows the first strong character. */}
      {Platform.OS === 'android' && direction && DIRECTION_MARKS[direction]}
      {children}
    </Text>
  );
}

interface UserTextProps extends AppTextProps {
  text: string;
  /** Aligns to the side where the text's own script starts, as a paragraph should. */
  isParagraph?: boolean;
}

/** Shows what a user wrote in its own direction. `children` may render `text` with markup. */
export function UserText({ text, isParagraph, children, ...props }: UserTextProps): ReactNode {
  const layoutDirection = useDirection();
  const direction = detectTextDirection(text) ?? layoutDirection;
  const align = isParagraph && direction !== layoutDirection ? 'end' : 'start';
  return (
    <AppText align={align} direction={direction} {...props}>
      {children ?? text}
    </AppText>
  );
}

// react-native-web compiles a style sheet once, but an inline style on every render.
const useVariants = createStyles(theme => theme.typography);
const useColors = createStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries<string>({ ...colors }).map(([role, color]) => [role, { color }])
  )
);
const directions = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
});
const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
