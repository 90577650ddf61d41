import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountEndpoints, SignInSchema } from '@halaqa/contract';
import { useClient } from '../../app/contexts';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useAppNavigation } from '../../navigation/routes';
import { Button, FormTextField, INPUT_PRESETS, Screen, ScreenScroll, SubmitButton } from '../../ui';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useAppNavigation();
  const form = useSchemaForm({
    schema: SignInSchema,
    defaultValues: { email: '', password: '' },
    fieldByErrorCode: { wrong_credentials: 'password' },
    onSubmit: async body =>
      client.signIn(await client.publicApi.call(accountEndpoints.signIn, { body })),
  });
  return (
    <Screen title={t('accounts.signIn')}>
      <ScreenScroll>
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
          autoComplete="current-password"
          label={t('accounts.password')}
        />
        <SubmitButton form={form} label={t('accounts.signIn')} />
        <Button
          variant="plain"
          label={t('accounts.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      </ScreenScroll>
    </Screen>
  );
}
