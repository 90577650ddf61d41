/** Lists what could not be sent to rooms that the user is no longer in. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectOrphanedEntries, type OutboxEntry } from '@halaqa/client';
import { useAccount, useAccountSelector, useDevice } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { AppText, Button, Card, Column, Notice, Row, Sheet, UserText } from '../../ui';

function OrphanedEntryCard({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { outbox } = useAccount();
  const [errorText, setErrorText] = useState<string>();
  const [isCopied, setIsCopied] = useState(false);
  const text = entry.kind === 'message' ? entry.text : undefined;
  const discard = useAction(() => outbox.discard(entry.clientId), setErrorText);
  const copy = useAction(async (copiedText: string) => {
    await device.copyText(copiedText);
    setIsCopied(true);
  }, setErrorText);
  return (
    <Card>
      <Row wrap gap="md" style={styles.entry}>
        <Column gap="xs" style={styles.content}>
          <AppText variant="caption" color="secondaryText">
            {entry.kind === 'message'
              ? t(`chat.messageTypes.${entry.type}`)
              : t('connection.submission')}
          </AppText>
          {text ? <UserText isParagraph selectable text={text} /> : null}
          {entry.files.map(file => (
            <UserText key={file.uri} text={file.fileName} />
          ))}
        </Column>
        <Row wrap style={styles.actions}>
          {text ? (
            <Button
              variant="secondary"
              label={isCopied ? t('common.copied') : t('chat.copyText')}
              onPress={() => copy.run(text)}
            />
          ) : null}
          <Button variant="plain" label={t('connection.deleteUnsent')} onPress={discard.run} />
        </Row>
      </Row>
      {errorText !== undefined && <Notice tone="danger" text={errorText} />}
    </Card>
  );
}

export function OrphanedEntriesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const entries = useAccountSelector(selectOrphanedEntries);
  return (
    <Sheet title={t('connection.unsentTitle')} onClose={onClose}>
      <AppText color="secondaryText">{t('connection.unsentHint')}</AppText>
      {entries.map(entry => (
        <OrphanedEntryCard key={entry.clientId} entry={entry} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { justifyContent: 'flex-end' },
  content: { flexGrow: 1, maxWidth: '100%' },
  actions: { maxWidth: '100%' },
});
