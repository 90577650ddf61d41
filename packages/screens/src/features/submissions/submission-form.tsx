/** Lets a student choose files or photos and queue them as a submission. */
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS, type Assignment } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { UnsavedChangesGuard } from '../../navigation/unsaved-changes-guard';
import { AppText, Button, Column, Notice, Row } from '../../ui';
import { useIsPastDeadline } from '../assignments/assignment-status';
import { FileSelectionList } from '../assignments/file-selection-list';
import type { FileSelection } from '../assignments/use-file-selection';
import { usePhotoPicker } from '../files/use-photo-picker';
import { MoodleFileCheck } from '../moodle/moodle-file-check';

const PHOTO_SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

function PhotoButtons({ selection }: { selection: FileSelection }): ReactNode {
  const { t } = useTranslation();
  const { pickPhotos, permissionSheet } = usePhotoPicker();
  const limit = LIMITS.maxSubmissionFiles - selection.files.length;
  return (
    <Row>
      {PHOTO_SOURCES.map(({ source, icon }) => (
        <Column key={source} fill>
          <Button
            icon={icon}
            variant="secondary"
            label={t(`submissions.photoSources.${source}`)}
            disabled={!selection.canAdd}
            onPress={() => selection.addPickedFiles(() => pickPhotos({ source, limit }))}
          />
        </Column>
      ))}
      {permissionSheet}
    </Row>
  );
}

interface SubmissionFormProps {
  assignment: Assignment;
  selection: FileSelection;
  onClose: () => void;
}

export function SubmissionForm({ assignment, selection, onClose }: SubmissionFormProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { roomId, mySubmission } = assignment;
  const isPastDeadline = useIsPastDeadline(assignment);
  const { files, hasChanges } = selection;

  const submit = useAction(async () => {
    const keptAttachmentIds = files.flatMap(file => ('id' in file ? file.id : []));
    const newFiles = files.filter(file => 'uri' in file);
    await outbox.queueSubmission(
      { roomId, assignmentId: assignment.id, keptAttachmentIds },
      newFiles
    );
    onClose();
  });

  return (
    <Column gap="md">
      <FileSelectionList selection={selection} title={t('submissions.yourFiles')} />
      <MoodleFileCheck assignmentId={assignment.id} files={files} />
      {isPastDeadline && <Notice tone="warning" text={t('submissions.lateWarning')} />}
      <Column gap="sm">
        <Button
          icon={Paperclip}
          variant={files.length === 0 ? 'primary' : 'secondary'}
          label={t('submissions.addFiles')}
          disabled={!selection.canAdd}
          onPress={selection.pickDocuments}
        />
        <PhotoButtons selection={selection} />
      </Column>
      {files.length > 0 && (
        <Button
          label={t('submissions.submit')}
          disabled={!hasChanges || selection.isPicking}
          isPending={submit.isPending}
          onPress={submit.run}
        />
      )}
      {mySubmission && <Button variant="plain" label={t('common.cancel')} onPress={onClose} />}
      <AppText variant="caption" color="secondaryText" align="center">
        {t('submissions.limits')}
      </AppText>
      <UnsavedChangesGuard hasChanges={hasChanges || selection.isPicking} />
    </Column>
  );
}
