/** The parts that connect fields and buttons to `useSchemaForm`. */
import type { ReactNode } from 'react';
import { Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import type { SchemaForm } from '../hooks/use-schema-form';
import { Button } from './button';
import { Column } from './card';
import { Notice } from './notice';
import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  form: SchemaForm<Values>;
  name: FieldPathByValue<Values, string | number | null | undefined>;
  /** The field that Enter moves to. Without it, Enter submits a single-line field's form. */
  nextName?: FieldPathByValue<Values, string | null | undefined>;
}

export function FormTextField<Values extends FieldValues>({
  form,
  name,
  nextName,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const enterProps: Partial<TextFieldProps> = nextName
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { enterKeyHint: 'done', onSubmitEditing: form.submit };
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...(!props.multiline && enterProps)}
          {...props}
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorText={fieldState.error?.message}
        />
      )}
    />
  );
}

interface SubmitButtonProps {
  form: Pick<SchemaForm<FieldValues>, 'submit' | 'isSubmitting' | 'errorText'>;
  label: string;
  variant?: 'primary' | 'danger';
}

/** Shows the form's failure, if any, above the button. */
export function SubmitButton({ form, ...props }: SubmitButtonProps): ReactNode {
  return (
    <Column gap="md">
      {form.errorText !== undefined && <Notice tone="danger" text={form.errorText} />}
      <Button {...props} isPending={form.isSubmitting} onPress={form.submit} />
    </Column>
  );
}
