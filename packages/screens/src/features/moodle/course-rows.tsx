/** The courses that the user teaches: to create a room from one, or to link a room to one. */
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moodleEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useEndpointQuery } from '../../hooks/use-endpoint-query';
import { translateErrorPayload } from '../../i18n/error-texts';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow, LoadingState, Notice, Section, SectionTitle, Sheet } from '../../ui';
import { useRoomId } from '../rooms/room-gate';
import { useMoodleAccount, useMoodleReload } from './moodle-queries';

interface CourseRowsProps {
  title?: string;
  onChoose: (courseId: string) => Promise<void>;
}

function CourseRows({ title, onChoose }: CourseRowsProps): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useEndpointQuery(moodleEndpoints.listMoodleCourses, {});
  const [errorText, setErrorText] = useState<string>();
  const choose = useAction(onChoose, setErrorText);
  const isLoading = choose.isPending || (!data && !error);
  return (
    <>
      <Section title={title}>
        {isLoading && <LoadingState />}
        {!data && error && (
          <ListRow
            icon={RefreshCw}
            title={t('common.retry')}
            description={translateErrorPayload(t, error)}
            onPress={refetch}
          />
        )}
        {data?.items.length === 0 && (
          <ListRow title={t('moodle.noCourses')} description={t('moodle.noCoursesHint')} />
        )}
        {!isLoading &&
          data?.items.map(({ id, name }) => (
            <ListRow
              key={id}
              hasChevron
              icon={GraduationCap}
              title={name}
              onPress={() => choose.run(id)}
            />
          ))}
      </Section>
      {errorText !== undefined && !isLoading && <Notice tone="danger" text={errorText} />}
    </>
  );
}

export function RoomFromCourse(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { api, rooms } = useAccount();
  if (useMoodleAccount().data?.state !== 'connected') return null;

  async function createRoom(courseId: string): Promise<void> {
    const room = await api.call(moodleEndpoints.createRoomFromCourse, { body: { courseId } });
    rooms.receiveRoom(room);
    navigation.replace('RoomChat', { roomId: room.id });
  }

  return (
    <>
      <CourseRows title={t('moodle.createFromCourse')} onChoose={createRoom} />
      <SectionTitle>{t('moodle.createWithoutCourse')}</SectionTitle>
    </>
  );
}

export function LinkCourseSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { api, rooms } = useAccount();
  const reload = useMoodleReload();
  const params = { roomId: useRoomId() };

  async function linkCourse(courseId: string): Promise<void> {
    rooms.receiveRoom(await api.call(moodleEndpoints.linkCourse, { params, body: { courseId } }));
    reload();
    onClose();
  }

  return (
    <Sheet title={t('moodle.linkCourse')} onClose={onClose}>
      <CourseRows onChoose={linkCourse} />
    </Sheet>
  );
}
