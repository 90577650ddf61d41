/** Asks before the user leaves a screen whose input would be lost. */
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../app/contexts';
import { ConfirmSheet } from '../ui';

/** A screen leaves with one of these after saving. Going back never uses them. */
const ACTIONS_AFTER_SAVING = ['REPLACE', 'POP_TO'];

export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (ACTIONS_AFTER_SAVING.includes(action.type)) navigation.dispatch(action);
    else setBlockedAction(action);
  });
  const { guardPageUnload } = useDevice();
  useEffect(() => (hasChanges ? guardPageUnload?.() : undefined), [guardPageUnload, hasChanges]);
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
