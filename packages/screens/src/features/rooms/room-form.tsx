/** The fields of a room. */
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { RoomCreateSchema, VISIBILITIES } from '@halaqa/contract';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { UnsavedChangesGuard } from '../../navigation/unsaved-changes-guard';
import { FormTextField, INPUT_PRESETS, ScreenScroll, SelectField, SubmitButton } from '../../ui';

export type RoomValues = z.input<typeof RoomCreateSchema>;

interface RoomFormProps {
  defaultValues: RoomValues;
  submitLabel: string;
  onSubmit: (values: RoomValues) => Promise<void>;
  /** Shown above the form. */
  header?: ReactNode;
  /** Shown below the form. */
  children?: ReactNode;
}

export function RoomForm({
  defaultValues,
  submitLabel,
  onSubmit,
  header,
  children,
}: RoomFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({ schema: RoomCreateSchema, defaultValues, onSubmit });
  return (
    <ScreenScroll>
      {header}
      <FormTextField
        form={form}
        name="title"
        nextName="description"
        label={t('rooms.titleField')}
      />
      <FormTextField form={form} name="description" multiline label={t('rooms.descriptionField')} />
      <Controller
        control={form.control}
        name="visibility"
        render={({ field }) => (
          <SelectField
            label={t('rooms.visibilityField')}
            hint={t(`rooms.visibilityHints.${field.value}`)}
            choices={VISIBILITIES.map(value => ({ value, label: t(`rooms.visibility.${value}`) }))}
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
        hint={t('rooms.courseLinkHint')}
      />
      <SubmitButton form={form} label={submitLabel} />
      {children}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </ScreenScroll>
  );
}
