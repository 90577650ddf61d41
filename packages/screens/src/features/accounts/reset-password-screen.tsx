/** A forgotten password in two steps: the address, then the mailed code and a new password. */
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  accountEndpoints,
  PasswordResetRequestSchema,
  PasswordResetSchema,
} from '@halaqa/contract';
import { useClient } from '../../app/contexts';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useLanguage } from '../../i18n/language';
import type { RouteProps } from '../../navigation/routes';
import {
  AppText,
  FormTextField,
  INPUT_PRESETS,
  Notice,
  Screen,
  ScreenScroll,
  SubmitButton,
} from '../../ui';
import { MAILED_CODE_INPUT, MailedCodeActions, type MailedCodeStepProps } from './mailed-code';

const NewPasswordFormSchema = PasswordResetSchema.omit({ challengeId: true });

function NewPasswordStep({ challengeId, email, ...actions }: MailedCodeStepProps): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const form = useSchemaForm({
    schema: NewPasswordFormSchema,
    defaultValues: { code: '', password: '' },
    fieldByErrorCode: { wrong_code: 'code' },
    async onSubmit(values) {
      const body = { ...values, challengeId };
      await client.signIn(await client.publicApi.call(accountEndpoints.resetPassword, { body }));
    },
  });
  return (
    <>
      <Notice icon={MailCheck} text={t('accounts.resetCodeSent', { email })} />
      <FormTextField
        {...MAILED_CODE_INPUT}
        form={form}
        name="code"
        nextName="password"
        label={t('accounts.code')}
      />
      <FormTextField
        {...INPUT_PRESETS.password}
        form={form}
        name="password"
        autoComplete="new-password"
        label={t('accounts.newPassword')}
        hint={t('accounts.newPasswordHint')}
      />
      <SubmitButton form={form} label={t('accounts.savePassword')} />
      <MailedCodeActions {...actions} />
    </>
  );
}

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const { publicApi } = useClient();
  const language = useLanguage();
  const [challengeId, setChallengeId] = useState<string | null>(null);

  async function requestCode({ email }: { email: string }): Promise<void> {
    const body = { email, language };
    const challenge = await publicApi.call(accountEndpoints.requestPasswordReset, { body });
    setChallengeId(challenge.challengeId);
  }

  const form = useSchemaForm({
    schema: PasswordResetRequestSchema,
    defaultValues: { email: route.params.email },
    onSubmit: requestCode,
  });

  return (
    <Screen title={t('accounts.resetPassword')}>
      <ScreenScroll>
        {challengeId ? (
          <NewPasswordStep
            challengeId={challengeId}
            email={form.getValues('email').trim()}
            onResend={() => requestCode(form.getValues())}
            onChangeEmail={() => setChallengeId(null)}
          />
        ) : (
          <>
            <AppText color="secondaryText">{t('accounts.resetIntro')}</AppText>
            <FormTextField
              {...INPUT_PRESETS.email}
              form={form}
              name="email"
              label={t('accounts.email')}
            />
            <SubmitButton form={form} label={t('accounts.sendCode')} />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
