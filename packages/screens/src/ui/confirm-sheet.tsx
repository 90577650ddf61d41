/** Asks before an action, runs it, and shows its failure in place. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../hooks/use-action';
import { AppText } from './app-text';
import { Button } from './button';
import { Column } from './card';
import { Notice } from './notice';
import { Sheet, type SheetProps } from './sheet';
import { useIsWideLayout } from './theme';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this succeeds. */
  onConfirm: () => Promise<unknown> | void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const isDialog = useIsWideLayout();
  const [errorText, setErrorText] = useState<string>();
  const confirm = useAction(async () => {
    await onConfirm();
    sheet.onClose();
  }, setErrorText);
  return (
    <Sheet {...sheet}>
      <AppText color="secondaryText">{message}</AppText>
      {children}
      {errorText !== undefined && <Notice tone="danger" text={errorText} />}
      <Column gap="sm" style={isDialog && styles.dialogButtons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isPending={confirm.isPending}
          onPress={confirm.run}
        />
        <Button label={t('common.cancel')} variant="plain" onPress={sheet.onClose} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dialogButtons: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
});
