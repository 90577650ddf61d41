/** The fields of an assignment. */
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { AssignmentCreateSchema, LIMITS, type Attachment } from '@halaqa/contract';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { UnsavedChangesGuard } from '../../navigation/unsaved-changes-guard';
import { Button, FormTextField, INPUT_PRESETS, ScreenScroll, SubmitButton } from '../../ui';
import { DeadlineField } from './deadline-field';
import { FileSelectionList } from './file-selection-list';
import { useFileSelection } from './use-file-selection';

export type AssignmentValues = z.input<typeof AssignmentCreateSchema>;

interface AssignmentFormProps {
  defaultValues: AssignmentValues;
  savedHandouts?: Attachment[];
  submitLabel: string;
  onSubmit: (values: AssignmentValues) => Promise<void>;
}

export function AssignmentForm({
  defaultValues,
  savedHandouts = [],
  submitLabel,
  onSubmit,
}: AssignmentFormProps): ReactNode {
  const { t } = useTranslation();
  const handouts = useFileSelection(savedHandouts, LIMITS.maxHandoutFiles);
  const form = useSchemaForm<AssignmentValues>({
    schema: AssignmentCreateSchema,
    defaultValues,
    onSubmit: async values => onSubmit({ ...values, handoutIds: await handouts.uploadFiles() }),
  });
  return (
    <ScreenScroll>
      <FormTextField
        form={form}
        name="title"
        nextName="instructions"
        label={t('assignments.titleField')}
      />
      <FormTextField
        form={form}
        name="instructions"
        multiline
        label={t('assignments.instructionsField')}
      />
      <Controller
        control={form.control}
        name="deadline"
        render={({ field, fieldState }) => (
          <DeadlineField
            label={t('assignments.deadlineField')}
            errorText={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        form={form}
        name="maxPoints"
        nextName="courseLink"
        inputMode="decimal"
        direction="ltr"
        label={t('assignments.maxPointsField')}
      />
      <FormTextField
        {...INPUT_PRESETS.url}
        form={form}
        name="courseLink"
        label={t('rooms.courseLinkField')}
      />
      <FileSelectionList selection={handouts} title={t('assignments.handouts')} />
      <Button
        icon={Paperclip}
        variant="secondary"
        label={t('assignments.addHandouts')}
        disabled={!handouts.canAdd}
        onPress={handouts.pickDocuments}
      />
      <SubmitButton form={form} label={submitLabel} />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty || handouts.hasChanges} />
    </ScreenScroll>
  );
}
