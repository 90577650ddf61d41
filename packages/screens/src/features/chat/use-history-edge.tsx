/** One end of the loaded history: loads the next page, and shows its progress or a retry. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/use-action';
import { AppText, Button, Column, createStyles, LoadingState } from '../../ui';

interface HistoryEdge {
  load: () => void;
  indicator: ReactElement | null;
}

/** `loadPage` is undefined if nothing lies beyond this end. */
export function useHistoryEdge(loadPage: (() => Promise<void>) | undefined): HistoryEdge {
  const { t } = useTranslation();
  const styles = useStyles();
  const [errorText, setErrorText] = useState<string>();
  const action = useAction(async () => {
    setErrorText(undefined);
    await loadPage?.();
  }, setErrorText);
  const load = (): void => action.run();

  if (!loadPage) return { load, indicator: null };
  if (errorText === undefined) return { load, indicator: <LoadingState /> };
  const indicator = (
    <Column style={styles.failure}>
      <AppText variant="detail" color="secondaryText" align="center">
        {errorText}
      </AppText>
      <Button variant="plain" label={t('common.retry')} onPress={load} />
    </Column>
  );
  return { load, indicator };
}

const useStyles = createStyles(({ spacing }) => ({ failure: { padding: spacing.lg } }));
