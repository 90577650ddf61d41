/** A form that validates with a schema of the contract and shows the server's field errors. */
import { useEffect, useEffectEvent, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors as FormErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { ApiError, parseInput, type ApiErrorCode } from '@halaqa/contract';
import { translateError, translateFieldError } from '../i18n/error-texts';
import { useLanguage } from '../i18n/language';

interface SchemaFormOptions<Values extends FieldValues> {
  schema: z.ZodType<unknown, Values>;
  defaultValues: DefaultValues<Values>;
  /** Receives the values as typed. The server applies the same schema to them. */
  onSubmit: (values: Values) => Promise<unknown>;
  /** The field beside which to show an error that names none, such as `wrong_code`. */
  fieldByErrorCode?: Partial<Record<ApiErrorCode, Path<Values>>>;
}

export interface SchemaForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  isSubmitting: boolean;
  /** The last failure that belongs to no field. */
  errorText: string | undefined;
}

export function useSchemaForm<Values extends FieldValues>(
  options: SchemaFormOptions<Values>
): SchemaForm<Values> {
  const { t } = useTranslation();
  const [formError, setFormError] = useState<unknown>();

  function describeFieldErrors(error: unknown): [string, { type: string; message: string }][] {
    if (!(error instanceof ApiError)) return [];
    const codeField = options.fieldByErrorCode?.[error.code];
    if (codeField) return [[codeField, { type: error.code, message: translateError(t, error) }]];
    return Object.entries(error.fields ?? {}).map(([name, fieldError]) => [
      name,
      { type: fieldError.reason, message: translateFieldError(t, fieldError) },
    ]);
  }

  const form = useForm<Values>({
    defaultValues: options.defaultValues,
    resolver(values) {
      try {
        parseInput(options.schema, values);
        return { values, errors: {} };
      } catch (error) {
        const errors = Object.fromEntries(describeFieldErrors(error)) as FormErrors<Values>;
        return { values: {}, errors };
      }
    },
  });

  const submit = form.handleSubmit(async values => {
    setFormError(undefined);
    try {
      await options.onSubmit(values);
    } catch (error) {
      const fieldErrors = describeFieldErrors(error).filter(([name]) => name in values);
      for (const [name, fieldError] of fieldErrors) {
        form.setError(name as Path<Values>, fieldError, { shouldFocus: true });
      }
      if (fieldErrors.length === 0) setFormError(error);
    }
  });

  const { trigger, formState } = form;
  const { isSubmitting, isSubmitted } = formState;
  // A field's error is stored as translated text, so a new language validates the form again.
  const revalidateForm = useEffectEvent(() => isSubmitted && void trigger());
  const language = useLanguage();
  useEffect(() => void revalidateForm(), [language]);

  const errorText = formError === undefined ? undefined : translateError(t, formError);
  return { ...form, submit: () => void submit(), isSubmitting, errorText };
}
