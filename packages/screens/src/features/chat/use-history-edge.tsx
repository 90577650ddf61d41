/** One end of the loaded history: loads the next page, and shows its progress or a retry. */
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useAction } from '../../hooks/use-action';
import { AppText, Button, Column, createStyles, LoadingState } from '../../ui';

interface HistoryEdge {
  load: () => void;
  indicator: ReactElement | null;
}

function EdgeArea({ children }: { children?: ReactNode }): ReactNode {
  return <View style={useStyles().area}>{children}</View>;
}

// Constant, so that the list's props stay equal. A spinner costs time in every frame, even off screen.
const IDLE_EDGE = <EdgeArea />;
const LOADING_EDGE = (
  <EdgeArea>
    <LoadingState />
  </EdgeArea>
);

function FailedEdge({ errorText, onRetry }: { errorText: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={useStyles().failure}>
      <AppText variant="detail" color="secondaryText" align="center">
        {errorText}
      </AppText>
      <Button variant="plain" label={t('common.retry')} onPress={onRetry} />
    </Column>
  );
}

/** `loadPage` is undefined if nothing lies beyond this end. */
export function useHistoryEdge(loadPage: (() => Promise<void>) | undefined): HistoryEdge {
  const [errorText, setErrorText] = useState<string>();
  const action = useAction(async () => {
    setErrorText(undefined);
    await loadPage?.();
  }, setErrorText);
  const load = useLatestCallback(() => action.run());

  if (!loadPage) return { load, indicator: null };
  if (errorText === undefined)
    return { load, indicator: action.isPending ? LOADING_EDGE : IDLE_EDGE };
  return { load, indicator: <FailedEdge errorText={errorText} onRetry={load} /> };
}

const useStyles = createStyles(({ spacing }) => ({
  area: { height: 84 },
  failure: { padding: spacing.lg },
}));
