/** Shows its children to a connected user, and asks anyone else to connect. */
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button, EmptyState, QueryPlaceholder } from '../../ui';
import { useMoodleAccount } from './moodle-queries';

interface MoodleAccountGateProps {
  explanation: string;
  children: ReactNode;
}

export function MoodleAccountGate({ explanation, children }: MoodleAccountGateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useMoodleAccount();
  if (!query.data) return <QueryPlaceholder query={query} />;
  if (query.data.state === 'connected') return children;
  return (
    <EmptyState icon={GraduationCap} title={t('moodle.connectTitle')} description={explanation}>
      <Button label={t('moodle.connect')} onPress={() => navigation.navigate('ConnectMoodle')} />
    </EmptyState>
  );
}
