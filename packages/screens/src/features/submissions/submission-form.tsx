/** Lets a student choose files and queue them as a submission. */
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findFileError, type LocalFile } from '@halaqa/client';
import { LIMITS, type Assignment, type Attachment } from '@halaqa/contract';
import { useAccount, useDevice } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useLanguage } from '../../i18n/language';
import { UnsavedChangesGuard } from '../../navigation/unsaved-changes-guard';
import { AppText, Button, Column, IconButton, Notice, Section } from '../../ui';
import { useIsPastDeadline } from '../assignments/assignment-status';
import { describeFileRefusal } from '../files/file-refusal';
import { FileRow } from '../files/file-rows';

/** A newly picked file, or one kept from the previous version. */
type ChosenFile = LocalFile | Attachment;

interface SubmissionFormProps {
  assignment: Assignment;
  onClose: () => void;
}

export function SubmissionForm({ assignment, onClose }: SubmissionFormProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const device = useDevice();
  const { outbox } = useAccount();
  const isPastDeadline = useIsPastDeadline(assignment);
  const [files, setFiles] = useState<ChosenFile[]>(assignment.mySubmission?.attachments ?? []);
  const [refusals, setRefusals] = useState<string[]>([]);
  const newFiles = files.filter(file => 'uri' in file);

  const pickFiles = useAction(async () => {
    const picked = await device.pickDocuments({ multiple: true });
    const combined = [...files, ...picked.filter(file => !findFileError(file))];
    const reasons = picked.flatMap(file => describeFileRefusal(language, file) ?? []);
    const surplus = combined.slice(LIMITS.maxSubmissionFiles);
    setRefusals([
      ...reasons,
      ...surplus.map(file => t('submissions.tooManyFiles', { name: file.fileName })),
    ]);
    setFiles(combined.slice(0, LIMITS.maxSubmissionFiles));
  });

  const submit = useAction(async () => {
    const keptAttachmentIds = files.flatMap(file => ('id' in file ? file.id : []));
    await outbox.queueSubmission(
      { roomId: assignment.roomId, assignmentId: assignment.id, keptAttachmentIds },
      newFiles
    );
    onClose();
  });

  return (
    <Column gap="md">
      {files.length > 0 && (
        <Section title={t('submissions.yourFiles')}>
          {files.map(file => (
            <FileRow
              key={'id' in file ? file.id : file.uri}
              file={file}
              trailing={
                <IconButton
                  icon={X}
                  color="secondaryText"
                  label={t('files.remove', { name: file.fileName })}
                  onPress={() => setFiles(files.filter(other => other !== file))}
                />
              }
            />
          ))}
        </Section>
      )}
      {refusals.length > 0 && <Notice tone="danger" text={refusals.join('\n')} />}
      {isPastDeadline && <Notice tone="warning" text={t('submissions.lateWarning')} />}
      <Button
        icon={Paperclip}
        variant={files.length === 0 ? 'primary' : 'secondary'}
        label={t('submissions.addFiles')}
        disabled={files.length >= LIMITS.maxSubmissionFiles}
        onPress={pickFiles.run}
      />
      {files.length > 0 && (
        <Button label={t('submissions.submit')} isPending={submit.isPending} onPress={submit.run} />
      )}
      {assignment.mySubmission && (
        <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
      )}
      <AppText variant="caption" color="secondaryText" align="center">
        {t('submissions.limits')}
      </AppText>
      <UnsavedChangesGuard hasChanges={newFiles.length > 0} />
    </Column>
  );
}
