/** The sections and files of the room's course that the reader may open in Moodle. */
import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Linking } from 'react-native';
import { moodleEndpoints, type MoodleSection } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useEndpointQuery } from '../../hooks/use-endpoint-query';
import type { RouteProps } from '../../navigation/routes';
import {
  EmptyState,
  Icon,
  ListRow,
  QueryPlaceholder,
  Screen,
  Section,
  useContentStyle,
} from '../../ui';
import { DownloadRow } from '../files/file-rows';
import { RoomGate, useRoomId } from '../rooms/room-gate';
import { MoodleAccountGate } from './moodle-account-gate';
import { useMoodleLink } from './moodle-queries';

function ModuleRows({ item }: { item: MoodleSection['modules'][number] }): ReactNode {
  const { api } = useAccount();
  const params = { roomId: useRoomId() };
  const openInMoodle = useAction(() => Linking.openURL(item.url));
  return (
    <>
      <ListRow
        title={item.name}
        trailing={<Icon source={ExternalLink} color="secondaryText" />}
        onPress={openInMoodle.run}
      />
      {item.files.map(file => {
        const query = { moduleId: item.id, path: file.path };
        const url = api.buildUrl(moodleEndpoints.downloadMaterial, { params, query });
        return <DownloadRow key={file.path} file={file} url={url} />;
      })}
    </>
  );
}

function MaterialList(): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const query = useEndpointQuery(moodleEndpoints.listMaterials, {
    params: { roomId: useRoomId() },
  });
  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <FlatList
      data={query.data.items}
      keyExtractor={section => String(section.id)}
      contentContainerStyle={contentStyle}
      renderItem={({ item: section }) => (
        <Section title={section.name}>
          {section.modules.map(item => (
            <ModuleRows key={item.id} item={item} />
          ))}
        </Section>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={BookOpen}
          title={t('moodle.noMaterials')}
          description={t('moodle.noMaterialsHint')}
        />
      }
    />
  );
}

function Materials(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('moodle.materials')} subtitle={useMoodleLink()?.courseName}>
      <MoodleAccountGate explanation={t('moodle.materialsNeedAccount')}>
        <MaterialList />
      </MoodleAccountGate>
    </Screen>
  );
}

export function MaterialsScreen({ route }: RouteProps<'MoodleMaterials'>): ReactNode {
  return (
    <RoomGate roomId={route.params.roomId}>
      <Materials />
    </RoomGate>
  );
}
