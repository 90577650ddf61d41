/** What a screen shows in place of its content: loading, empty and error states. */
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { QueryResult } from '../hooks/use-endpoint-query';
import { translateErrorPayload } from '../i18n/error-texts';
import { AppText } from './app-text';
import { IconAvatar } from './avatar';
import { Button } from './button';
import { Column } from './card';
import type { IconSource } from './icon';
import { createStyles, useTheme } from './theme';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().centered}>
      <ActivityIndicator
        size="large"
        aria-label={t('common.loading')}
        color={useTheme().colors.primary}
      />
    </View>
  );
}

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  description?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.centered}>
      <IconAvatar icon={icon} size="huge" />
      <Column gap="xs" style={styles.block}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {description !== undefined && (
          <AppText color="secondaryText" align="center">
            {description}
          </AppText>
        )}
      </Column>
      <Column gap="sm" style={styles.block}>
        {children}
      </Column>
    </View>
  );
}

export function ErrorState({ text, onRetry }: { text: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CloudOff} title={t('common.loadFailed')} description={text}>
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({
  query,
}: {
  query: Pick<QueryResult<unknown>, 'error' | 'refetch'>;
}): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return <LoadingState />;
  return <ErrorState text={translateErrorPayload(t, query.error)} onRetry={query.refetch} />;
}

const useStyles = createStyles(({ spacing }) => ({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  block: { width: '100%', maxWidth: 320 },
}));
