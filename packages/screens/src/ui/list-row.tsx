/** A row of title, explanation and trailing control, for settings, menus and plain lists. */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { UserText } from './app-text';
import { Column } from './card';
import { Icon, type IconSource } from './icon';
import { createStyles } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: ReactNode;
  description?: ReactNode;
  icon?: IconSource;
  isIconDirectional?: boolean;
  leading?: ReactNode;
  /** Must not be pressable itself if the row has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Marks a row that leads to another screen. */
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  isDestructive,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {props.leading}
      {icon && (
        <Icon
          source={icon}
          color={isDestructive ? 'danger' : 'primary'}
          isDirectional={props.isIconDirectional}
        />
      )}
      <Column fill>
        {typeof title === 'string' ? (
          <UserText text={title} color={isDestructive ? 'danger' : 'text'} />
        ) : (
          title
        )}
        {typeof description === 'string' ? (
          <UserText text={description} variant="detail" color="secondaryText" />
        ) : (
          description
        )}
      </Column>
      {props.trailing}
      {props.hasChevron && <Icon source={ChevronRight} color="secondaryText" isDirectional />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
