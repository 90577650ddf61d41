/** Connects a Moodle account by password, by token or through the browser. */
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  moodleEndpoints,
  MoodlePasswordSchema,
  MoodleTokenSchema,
  type MoodleConnect,
} from '@halaqa/contract';
import { useAccount, useDevice } from '../../app/contexts';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useAppNavigation } from '../../navigation/routes';
import {
  FormTextField,
  INPUT_PRESETS,
  Notice,
  Screen,
  ScreenScroll,
  SegmentedControl,
  SubmitButton,
} from '../../ui';
import { BrowserSignIn } from './browser-sign-in';
import { useMoodleAccount, useMoodleReload } from './moodle-queries';

const METHODS = ['password', 'token'] as const;

export function ConnectMoodleScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { api } = useAccount();
  const { handlesAppUrlScheme } = useDevice();
  const reload = useMoodleReload();
  const siteUrl = useMoodleAccount().data?.siteUrl;
  const [method, setMethod] = useState<(typeof METHODS)[number]>('password');

  async function connectMoodle(body: MoodleConnect): Promise<void> {
    await api.call(moodleEndpoints.connectMoodle, { body });
    reload();
    navigation.goBack();
  }

  const passwordForm = useSchemaForm({
    schema: MoodlePasswordSchema,
    defaultValues: { username: '', password: '' },
    fieldByErrorCode: { moodle_refused: 'password' },
    onSubmit: connectMoodle,
  });
  const tokenForm = useSchemaForm({
    schema: MoodleTokenSchema,
    defaultValues: { token: '' },
    fieldByErrorCode: { moodle_refused: 'token' },
    onSubmit: connectMoodle,
  });

  return (
    <Screen title={t('moodle.connectTitle')} subtitle={siteUrl ? new URL(siteUrl).host : undefined}>
      <ScreenScroll>
        {handlesAppUrlScheme && <BrowserSignIn onConnect={connectMoodle} />}
        <SegmentedControl
          label={t('moodle.connectTitle')}
          choices={METHODS.map(value => ({ value, label: t(`moodle.methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
        {method === 'password' && (
          <>
            <FormTextField
              form={passwordForm}
              name="username"
              nextName="password"
              direction="ltr"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              label={t('moodle.username')}
              hint={t('moodle.usernameHint')}
            />
            <FormTextField
              {...INPUT_PRESETS.password}
              form={passwordForm}
              name="password"
              autoComplete="off"
              label={t('moodle.password')}
            />
            <SubmitButton form={passwordForm} label={t('moodle.connect')} />
            <Notice icon={ShieldCheck} text={t('moodle.passwordNotice')} />
          </>
        )}
        {method === 'token' && (
          <>
            <FormTextField
              {...INPUT_PRESETS.password}
              form={tokenForm}
              name="token"
              autoComplete="off"
              label={t('moodle.token')}
              hint={t('moodle.tokenHint')}
            />
            <SubmitButton form={tokenForm} label={t('moodle.connect')} />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
