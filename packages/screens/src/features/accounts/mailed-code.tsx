/** What the steps that ask for a mailed code have in common. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/use-action';
import { Button, Column, INPUT_PRESETS, useToast, type BareTextInputProps } from '../../ui';

export const MAILED_CODE_INPUT = {
  ...INPUT_PRESETS.code,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} satisfies BareTextInputProps;

interface MailedCodeActionsProps {
  onResend?: () => Promise<void>;
  onChangeEmail: () => void;
}

export interface MailedCodeStepProps extends MailedCodeActionsProps {
  challengeId: string;
  email: string;
}

export function MailedCodeActions({ onResend, onChangeEmail }: MailedCodeActionsProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const resend = useAction(async () => {
    await onResend?.();
    showToast({ text: t('accounts.codeResent') });
  });
  return (
    <Column>
      {onResend && (
        <Button
          variant="plain"
          label={t('accounts.resendCode')}
          isPending={resend.isPending}
          onPress={resend.run}
        />
      )}
      <Button
        variant="plain"
        label={onResend ? t('accounts.changeEmail') : t('accounts.startAgain')}
        onPress={onChangeEmail}
      />
    </Column>
  );
}
