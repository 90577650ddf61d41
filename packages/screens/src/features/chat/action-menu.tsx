/** A sheet of actions. One that calls the server shows its progress and its failure in the sheet. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { createStyles, ListRow, Notice, Sheet, UserText, useTheme } from '../../ui';
import type { ListRowProps } from '../../ui';

export interface MenuAction extends ListRowProps {
  /** In place of `onPress`: the menu closes once this succeeds. */
  perform?: () => Promise<unknown> | void;
}

interface ActionMenuProps {
  title: string;
  description?: string;
  /** A false entry is an action that does not apply. */
  actions: (MenuAction | false)[];
  onClose: () => void;
}

export function ActionMenu({ title, description, actions, onClose }: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [errorText, setErrorText] = useState<string>();
  const [pressedIndex, setPressedIndex] = useState<number>();
  const performAction = useAction(async (action: MenuAction, index: number) => {
    setErrorText(undefined);
    setPressedIndex(index);
    await action.perform?.();
    onClose();
  }, setErrorText);
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;

  return (
    <Sheet isMenu title={title} onClose={onClose}>
      {description !== undefined && (
        <View style={styles.inset}>
          <UserText text={description} variant="detail" color="secondaryText" numberOfLines={3} />
        </View>
      )}
      {errorText !== undefined && (
        <View style={styles.inset}>
          <Notice tone="danger" text={errorText} />
        </View>
      )}
      {actions.map(
        (action, index) =>
          action && (
            <ListRow
              key={index}
              onPress={() => performAction.run(action, index)}
              {...action}
              {...(performAction.isPending && index === pressedIndex && { trailing: spinner })}
            />
          )
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  inset: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
