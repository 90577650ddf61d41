import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@halaqa/contract';
import { IconButton } from './button';
import { Row } from './card';
import { Icon } from './icon';
import { BareTextInput } from './text-field';
import { createStyles } from './theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.box}>
      <Icon source={Search} color="secondaryText" />
      <BareTextInput
        {...props}
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={LIMITS.searchQueryLength.max}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          color="secondaryText"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  box: {
    paddingStart: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.mutedSurface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
}));
