import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountEndpoints, ChallengeAnswerSchema } from '@halaqa/contract';
import { useClient } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useSchemaForm } from '../../hooks/use-schema-form';
import {
  Button,
  Column,
  FormTextField,
  INPUT_PRESETS,
  Notice,
  SubmitButton,
  useToast,
} from '../../ui';

interface VerifyCodeStepProps {
  challengeId: string;
  email: string;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function VerifyCodeStep({
  challengeId,
  email,
  onResend,
  onChangeEmail,
}: VerifyCodeStepProps): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const showToast = useToast();
  const form = useSchemaForm({
    schema: ChallengeAnswerSchema,
    defaultValues: { challengeId, code: '' },
    fieldByErrorCode: { wrong_code: 'code' },
    onSubmit: async body =>
      client.signIn(await client.publicApi.call(accountEndpoints.verifySignUp, { body })),
  });
  const resend = useAction(async () => {
    await onResend();
    showToast({ text: t('accounts.codeResent') });
  });
  return (
    <>
      <Notice icon={MailCheck} text={t('accounts.codeSent', { email })} />
      <FormTextField
        {...INPUT_PRESETS.code}
        form={form}
        name="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        label={t('accounts.code')}
      />
      <SubmitButton form={form} label={t('accounts.verify')} />
      <Column>
        <Button
          variant="plain"
          label={t('accounts.resendCode')}
          isPending={resend.isPending}
          onPress={resend.run}
        />
        <Button variant="plain" label={t('accounts.changeEmail')} onPress={onChangeEmail} />
      </Column>
    </>
  );
}
