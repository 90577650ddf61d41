import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { RouteProps } from '../../navigation/routes';
import { EmptyState, QueryPlaceholder, Screen, useContentStyle } from '../../ui';
import { RoomGate, useParticipation, useRoomSelector } from '../rooms/room-gate';
import { ReportCard } from './report-card';
import { useReportsQuery } from './use-reports-query';

function ReportList(): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const { isOwner } = useParticipation();
  const query = useReportsQuery();
  if (!isOwner) return <EmptyState icon={Flag} title={t('reports.ownerOnly')} />;
  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <FlatList
      data={query.data.items}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => <ReportCard {...item} onDismissed={query.refetch} />}
      contentContainerStyle={contentStyle}
      ListEmptyComponent={
        <EmptyState icon={Flag} title={t('reports.empty')} description={t('reports.emptyHint')} />
      }
    />
  );
}

function Reports(): ReactNode {
  const { t } = useTranslation();
  const roomTitle = useRoomSelector(room => room.title);
  return (
    <Screen title={t('reports.title')} subtitle={roomTitle}>
      <ReportList />
    </Screen>
  );
}

export function ReportsScreen({ route }: RouteProps<'Reports'>): ReactNode {
  return (
    <RoomGate roomId={route.params.roomId}>
      <Reports />
    </RoomGate>
  );
}
