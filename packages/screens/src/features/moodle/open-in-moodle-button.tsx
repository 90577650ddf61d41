import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { Button } from '../../ui';

type OpenInMoodleButtonProps = { url: string } & Partial<ComponentProps<typeof Button>>;

export function OpenInMoodleButton({ url, ...props }: OpenInMoodleButtonProps): ReactNode {
  const { t } = useTranslation();
  const open = useAction(() => Linking.openURL(url));
  return (
    <Button
      icon={ExternalLink}
      variant="secondary"
      label={t('moodle.open')}
      onPress={open.run}
      {...props}
    />
  );
}
