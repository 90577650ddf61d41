/** Text inputs. */
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { detectTextDirection, type TextDirection } from '@halaqa/contract';
import { useDirection } from '../i18n/language';
import { IconButton } from './button';
import { Field, useFieldStyles, type FieldProps } from './field';
import { createStyles, useTheme } from './theme';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Fixes the direction, for addresses and codes. Otherwise it follows what is typed. */
  direction?: TextDirection;
}

/** An input in the app's typeface, without a box or a label. */
export function BareTextInput({ direction, style, ...props }: BareTextInputProps): ReactNode {
  const { colors } = useTheme();
  const layoutDirection = useDirection();
  const writingDirection = direction ?? detectTextDirection(props.value ?? '') ?? layoutDirection;
  // A single line stays under its label. In a TextInput, left and right are never mirrored.
  const alignedDirection = props.multiline ? writingDirection : layoutDirection;
  const textAlign = alignedDirection === 'rtl' ? 'right' : 'left';
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      {...props}
      dir={writingDirection}
      style={[useFieldStyles().text, { writingDirection, textAlign }, style]}
    />
  );
}

export type TextFieldProps = FieldProps & BareTextInputProps;

export function TextField({
  label,
  hint,
  errorText,
  secureTextEntry,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const isRtl = useDirection() === 'rtl';
  const [isRevealed, setIsRevealed] = useState(false);
  const physicalToggleSpace = isRtl ? styles.toggleSpaceLeft : styles.toggleSpaceRight;
  const toggleSpace = Platform.OS === 'web' ? physicalToggleSpace : styles.toggleSpaceEnd;
  return (
    <Field label={label} hint={hint} errorText={errorText}>
      <View>
        <BareTextInput
          aria-label={label}
          aria-invalid={errorText !== undefined}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...props}
          style={[
            fieldStyles.box,
            props.multiline && styles.multiline,
            secureTextEntry && toggleSpace,
            errorText !== undefined && fieldStyles.invalid,
            style,
          ]}
        />
        {secureTextEntry && (
          <View style={styles.toggle}>
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              color="secondaryText"
              label={isRevealed ? t('common.hideTyped') : t('common.showTyped')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

/** Keyboard and direction settings for common kinds of input. */
export const INPUT_PRESETS = {
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    direction: 'ltr',
  },
  url: {
    inputMode: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
    direction: 'ltr',
    placeholder: 'https://',
  },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
  code: {
    autoCapitalize: 'characters',
    autoCorrect: false,
    autoFocus: true,
    direction: 'ltr',
    style: { textAlign: 'center', fontSize: 28, letterSpacing: 6 },
  },
} satisfies Record<string, BareTextInputProps>;

const useStyles = createStyles(({ spacing, sizes }) => ({
  multiline: { minHeight: sizes.control * 2.5, paddingVertical: spacing.md, verticalAlign: 'top' },
  toggle: { position: 'absolute', top: 0, bottom: 0, end: spacing.xxs, justifyContent: 'center' },
  // React Native mirrors left and right; a browser takes `end` from the input's own direction.
  toggleSpaceEnd: { paddingEnd: sizes.control },
  toggleSpaceLeft: { paddingLeft: sizes.control },
  toggleSpaceRight: { paddingRight: sizes.control },
}));
