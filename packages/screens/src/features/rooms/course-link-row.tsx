import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { ListRow } from '../../ui';

export function CourseLinkRow({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const openLink = useAction(() => Linking.openURL(url));
  return (
    <ListRow
      icon={ExternalLink}
      title={t('rooms.openCourseLink')}
      description={new URL(url).host}
      onPress={openLink.run}
    />
  );
}
