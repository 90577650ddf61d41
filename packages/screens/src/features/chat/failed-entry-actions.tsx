/** Why an outbox entry failed, with the choice to retry or discard it. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorPayload } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { translateErrorPayload } from '../../i18n/error-texts';
import { AppText, Button, Column, createStyles, Row } from '../../ui';

export function FailedEntryActions({
  clientId,
  error,
}: {
  clientId: string;
  error: ErrorPayload;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outbox } = useAccount();
  const retry = useAction(() => outbox.retry(clientId));
  const discard = useAction(() => outbox.discard(clientId));
  return (
    <Column gap="xs" style={styles.actions}>
      <AppText role="alert" variant="detail" color="danger" align="end">
        {translateErrorPayload(t, error)}
      </AppText>
      <Row wrap style={styles.buttons}>
        <Button variant="secondary" label={t('common.retry')} onPress={retry.run} />
        <Button variant="plain" label={t('connection.deleteUnsent')} onPress={discard.run} />
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { paddingBottom: spacing.md },
  buttons: { justifyContent: 'flex-end' },
}));
