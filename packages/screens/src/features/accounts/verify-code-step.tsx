import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountEndpoints, ChallengeAnswerSchema } from '@halaqa/contract';
import { useClient } from '../../app/contexts';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { FormTextField, Notice, SubmitButton } from '../../ui';
import { MAILED_CODE_INPUT, MailedCodeActions, type MailedCodeStepProps } from './mailed-code';

interface VerifyCodeStepProps extends MailedCodeStepProps {
  onSignedIn: () => void;
}

export function VerifyCodeStep({
  challengeId,
  email,
  onSignedIn,
  ...actions
}: VerifyCodeStepProps): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const form = useSchemaForm({
    schema: ChallengeAnswerSchema,
    defaultValues: { challengeId, code: '' },
    fieldByErrorCode: { wrong_code: 'code' },
    async onSubmit(body) {
      await client.signIn(await client.publicApi.call(accountEndpoints.verifySignUp, { body }));
      onSignedIn();
    },
  });
  return (
    <>
      <Notice icon={MailCheck} text={t('accounts.codeSent', { email })} />
      <FormTextField {...MAILED_CODE_INPUT} form={form} name="code" label={t('accounts.code')} />
      <SubmitButton form={form} label={t('accounts.verify')} />
      <MailedCodeActions {...actions} />
    </>
  );
}
