/** The fields of an assignment. */
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { AssignmentCreateSchema } from '@halaqa/contract';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { UnsavedChangesGuard } from '../../navigation/unsaved-changes-guard';
import { FormTextField, INPUT_PRESETS, ScreenScroll, SubmitButton } from '../../ui';
import { DeadlineField } from './deadline-field';

export type AssignmentValues = z.input<typeof AssignmentCreateSchema>;

interface AssignmentFormProps {
  defaultValues: AssignmentValues;
  submitLabel: string;
  onSubmit: (values: AssignmentValues) => Promise<void>;
}

export function AssignmentForm({
  defaultValues,
  submitLabel,
  onSubmit,
}: AssignmentFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({ schema: AssignmentCreateSchema, defaultValues, onSubmit });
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
        {...INPUT_PRESETS.url}
        form={form}
        name="courseLink"
        label={t('rooms.courseLinkField')}
      />
      <SubmitButton form={form} label={submitLabel} />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </ScreenScroll>
  );
}
