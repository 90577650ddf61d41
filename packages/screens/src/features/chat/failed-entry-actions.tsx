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
  const { outbox } = useAccount();
  const retry = useAction(() => outbox.retry(clientId));
  const discard = useAction(() => outbox.discard(clientId));
  return (
    <Column gap="xs" style={useStyles().actions}>
      <AppText role="alert" variant="detail" color="danger">
        {translateErrorPayload(t, error)}
      </AppText>
      <Row wrap>
        <Button variant="secondary" label={t('common.retry')} onPress={retry.run} />
        <Button variant="plain" label={t('common.discard')} onPress={discard.run} />
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({ actions: { paddingBottom: spacing.md } }));
