import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@halaqa/contract';
import { IconButton } from './button';
import { Icon } from './icon';
import { BareTextInput } from './text-field';
import { createStyles } from './theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <BareTextInput
        {...props}
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={LIMITS.searchQueryLength.max}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon source={Search} color="secondaryText" />
      </View>
      {props.value !== '' && (
        <IconButton
          icon={X}
          color="secondaryText"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  box: { justifyContent: 'center' },
  // The input is the whole box, so that its focus ring encloses both icons.
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.mutedSurface,
  },
  icon: { position: 'absolute', start: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', end: 0 },
}));
