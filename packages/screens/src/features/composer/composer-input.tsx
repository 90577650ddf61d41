/** The composer's text field. It grows with its text, up to four lines. */
import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useDevice } from '../../app/contexts';
import { AppText, BareTextInput, createStyles, type BareTextInputProps } from '../../ui';
import type { TextStore } from './text-store';

const MAX_VISIBLE_LINES = 4;

interface ComposerInputProps extends Omit<BareTextInputProps, 'value'> {
  textStore: TextStore;
  onEnter: () => void;
}

/** Only a browser's key events have `shiftKey`; on a phone, Enter always breaks the line. */
function isSendShortcut({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return key === 'Enter' && shiftKey === false && !isComposing;
}

export function ComposerInput({
  ref,
  textStore,
  onEnter,
  ...props
}: ComposerInputProps): ReactNode {
  const styles = useStyles();
  const text = useSyncExternalStore(textStore.subscribe, textStore.getText);
  const { keyboard } = useDevice();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  // A browser would put the caret before a restored draft. It applies this selection only once.
  const [initialSelection] = useState(keyboard && { start: text.length });

  // The field empties on sending, when the Send button may have taken the focus.
  const isEmpty = text === '';
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (isScreenFocused && keyboard?.isPhysical()) inputRef.current?.focus();
  }, [isEmpty, isScreenFocused, keyboard]);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendShortcut(event) || !keyboard?.isPhysical()) return;
    event.preventDefault();
    onEnter();
  }

  return (
    <View style={styles.box}>
      {/* An invisible copy of the text gives the field the same height on every platform. */}
      <AppText aria-hidden numberOfLines={MAX_VISIBLE_LINES} style={styles.sizer}>
        {`${text}\u200B`}
      </AppText>
      <BareTextInput
        {...props}
        ref={inputRef}
        value={text}
        selection={initialSelection}
        multiline
        onKeyPress={handleKeyPress}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, typography }) => ({
  box: { flex: 1, borderRadius: radii.composer, backgroundColor: colors.mutedSurface },
  sizer: { marginHorizontal: spacing.lg, marginVertical: spacing.md, opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.composer,
    lineHeight: typography.body.lineHeight,
  },
}));
