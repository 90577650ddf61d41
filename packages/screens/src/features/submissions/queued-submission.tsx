/** A submission that waits in the outbox: the state of each file, and what the student can do. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAwaitingReceipt, type SubmissionEntry } from '@halaqa/client';
import type { Assignment } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { translateErrorPayload } from '../../i18n/error-texts';
import { Button, Column, ConfirmSheet, Notice, Section } from '../../ui';
import { useIsPastDeadline } from '../assignments/assignment-status';
import { KeptFileRow, UploadRow } from './upload-row';

interface EntryProps {
  entry: SubmissionEntry;
}

function StatusNotice({ entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  if (entry.error) return <Notice tone="danger" text={translateErrorPayload(t, entry.error)} />;
  if (isAwaitingReceipt(entry)) return <Notice text={t('submissions.awaitingReceipt')} />;
  if (entry.files.some(file => file.error)) {
    return <Notice tone="warning" text={t('submissions.failedFilesHint')} />;
  }
  return <Notice text={t('submissions.pendingHint')} />;
}

function DiscardButton({ entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        label={t('submissions.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('submissions.discardTitle')}
          message={t('submissions.discardMessage')}
          confirmLabel={t('connection.deleteUnsent')}
          onConfirm={() => outbox.discard(entry.clientId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function QueuedSubmission({
  assignment,
  entry,
}: EntryProps & { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { mySubmission } = assignment;
  const retry = useAction(() => outbox.retry(entry.clientId));
  const willBeLate = useIsPastDeadline(assignment) && !mySubmission && !isAwaitingReceipt(entry);
  const keptFiles = mySubmission?.attachments.filter(({ id }) =>
    entry.keptAttachmentIds.includes(id)
  );
  return (
    <Column gap="md">
      <Section title={entry.error ? t('chat.sendStates.failed') : t('chat.sendStates.pending')}>
        {keptFiles?.map(file => (
          <KeptFileRow key={file.id} file={file} />
        ))}
        {entry.files.map(file => (
          <UploadRow key={file.uri} entry={entry} file={file} />
        ))}
      </Section>
      <StatusNotice entry={entry} />
      {willBeLate && <Notice tone="warning" text={t('submissions.lateWarning')} />}
      {entry.error && <Button label={t('common.retry')} onPress={retry.run} />}
      {!isAwaitingReceipt(entry) && <DiscardButton entry={entry} />}
    </Column>
  );
}
