/** The fields of a mark: points, a comment and an annotated file. */
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentMark, type RosterEntry } from '@halaqa/contract';
import { UnsavedChangesGuard } from '../../navigation/unsaved-changes-guard';
import { AppText, Button, Column, FormTextField, Notice } from '../../ui';
import { FileSelectionList } from '../assignments/file-selection-list';
import type { MarkEditor } from './use-mark-editor';

interface MarkFormProps {
  editor: MarkEditor;
  entry: RosterEntry;
  maxPoints: number | null;
}

export function MarkForm({ editor, entry, maxPoints }: MarkFormProps): ReactNode {
  const { t } = useTranslation();
  const { form, feedbackFile, hasChanges } = editor;
  const isBlank = !hasChanges && !getCurrentMark(entry);
  return (
    <>
      <FormTextField
        form={form}
        name="points"
        nextName="comment"
        inputMode="decimal"
        direction="ltr"
        label={maxPoints === null ? t('marks.mark') : t('marks.markOutOf', { maxPoints })}
      />
      <FormTextField form={form} name="comment" multiline label={t('marks.commentField')} />
      <FileSelectionList selection={feedbackFile} />
      {feedbackFile.canAdd && (
        <Button
          icon={Paperclip}
          variant="secondary"
          label={t('marks.addFile')}
          onPress={feedbackFile.pickDocuments}
        />
      )}
      {form.errorText !== undefined && <Notice tone="danger" text={form.errorText} />}
      <Column gap="sm">
        <Button
          label={t('marks.saveDraft')}
          disabled={isBlank}
          isPending={form.isSubmitting}
          onPress={editor.saveDraft}
        />
        <Button
          variant="secondary"
          label={t('marks.returnOne')}
          disabled={isBlank || form.isSubmitting}
          onPress={editor.returnMark}
        />
        <AppText variant="caption" color="secondaryText" align="center">
          {t('marks.draftHint')}
        </AppText>
      </Column>
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </>
  );
}
