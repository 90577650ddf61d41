/** Sign-up in two steps: the account's details, then the mailed code. */
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { accountEndpoints, SignUpSchema } from '@halaqa/contract';
import { useClient } from '../../app/contexts';
import { useSchemaForm, type SchemaForm } from '../../hooks/use-schema-form';
import { useLanguage } from '../../i18n/language';
import { UnsavedChangesGuard } from '../../navigation/unsaved-changes-guard';
import {
  ChoiceRows,
  Field,
  FormTextField,
  INPUT_PRESETS,
  Screen,
  ScreenScroll,
  SubmitButton,
} from '../../ui';
import { LanguageButton } from './language-button';
import { usePendingSignUp } from './use-pending-sign-up';
import { VerifyCodeStep } from './verify-code-step';

type SignUpValues = z.input<typeof SignUpSchema>;

function DetailsStep({ form }: { form: SchemaForm<SignUpValues> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Controller
        control={form.control}
        name="role"
        render={({ field, fieldState }) => (
          <Field
            label={t('accounts.role')}
            hint={t('accounts.roleHint')}
            errorText={fieldState.error && t('accounts.roleRequired')}
          >
            <ChoiceRows
              label={t('accounts.role')}
              value={field.value}
              onChange={field.onChange}
              choices={[
                {
                  value: 'student',
                  icon: GraduationCap,
                  label: t('roles.student'),
                  description: t('accounts.studentDescription'),
                },
                {
                  value: 'teacher',
                  icon: Presentation,
                  label: t('roles.teacher'),
                  description: t('accounts.teacherDescription'),
                },
              ]}
            />
          </Field>
        )}
      />
      <FormTextField
        form={form}
        name="fullName"
        nextName="alias"
        autoComplete="name"
        autoCapitalize="words"
        label={t('accounts.fullName')}
        hint={t('accounts.fullNameHint')}
      />
      <FormTextField
        form={form}
        name="alias"
        nextName="email"
        autoComplete="off"
        label={t('accounts.alias')}
        hint={t('accounts.aliasHint')}
      />
      <FormTextField
        {...INPUT_PRESETS.email}
        form={form}
        name="email"
        nextName="password"
        label={t('accounts.email')}
      />
      <FormTextField
        {...INPUT_PRESETS.password}
        form={form}
        name="password"
        autoComplete="new-password"
        label={t('accounts.password')}
        hint={t('accounts.passwordHint')}
      />
      <SubmitButton form={form} label={t('common.continue')} />
    </>
  );
}

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const { publicApi } = useClient();
  const language = useLanguage();
  const [pendingSignUp, setPendingSignUp] = usePendingSignUp();

  async function requestCode(values: SignUpValues): Promise<void> {
    const body = { ...values, language };
    const { challengeId } = await publicApi.call(accountEndpoints.signUp, { body });
    setPendingSignUp({ challengeId, email: values.email.trim() });
  }

  const form = useSchemaForm({
    schema: SignUpSchema,
    defaultValues: { fullName: '', alias: '', email: '', password: '', language },
    onSubmit: requestCode,
  });

  return (
    <Screen title={t('accounts.createAccount')} actions={<LanguageButton />}>
      <ScreenScroll>
        {pendingSignUp ? (
          <VerifyCodeStep
            key={pendingSignUp.challengeId}
            challengeId={pendingSignUp.challengeId}
            email={pendingSignUp.email}
            // A new code needs the password, which is not stored across a restart.
            onResend={form.getValues('password') ? () => requestCode(form.getValues()) : undefined}
            onChangeEmail={() => setPendingSignUp(null)}
            onSignedIn={() => setPendingSignUp(null)}
          />
        ) : (
          <DetailsStep form={form} />
        )}
      </ScreenScroll>
      <UnsavedChangesGuard hasChanges={Object.keys(form.formState.dirtyFields).length > 0} />
    </Screen>
  );
}
