/** Single sign-on: opens Moodle in the browser, which then opens the app with a token. */
import LogIn from 'lucide-react-native/icons/log-in';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { APP_URL_SCHEME, moodleEndpoints, type MoodleConnect } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useEndpointQuery } from '../../hooks/use-endpoint-query';
import { Button } from '../../ui';

interface BrowserSignInProps {
  onConnect: (body: MoodleConnect) => Promise<void>;
}

export function BrowserSignIn({ onConnect }: BrowserSignInProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const isOffered = Boolean(useEndpointQuery(moodleEndpoints.getMoodleLaunchUrl, {}).data?.url);
  const finish = useAction(onConnect);
  // The address expires, so it is requested again for each attempt.
  const start = useAction(async () => {
    const { url } = await api.call(moodleEndpoints.getMoodleLaunchUrl);
    if (url) await Linking.openURL(url);
  });

  const handleUrl = useEffectEvent((callbackUrl: string) => {
    if (callbackUrl.startsWith(`${APP_URL_SCHEME}://token=`)) finish.run({ callbackUrl });
  });
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  if (!isOffered) return null;
  return (
    <Button
      icon={LogIn}
      isDirectional
      label={t('moodle.browserSignIn')}
      isPending={start.isPending || finish.isPending}
      onPress={start.run}
    />
  );
}
