/** The room's Moodle course in Room info: its materials, its sync, and the owner's controls. */
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moodleEndpoints, type MoodleLink } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useFormatters } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { AppText, ConfirmSheet, ListRow, Section } from '../../ui';
import { useParticipation, useRoomId } from '../rooms/room-gate';
import { LinkCourseSheet } from './course-rows';
import { ConnectRow } from './moodle-account-section';
import { useMoodleAccount, useMoodleLink, useMoodleReload } from './moodle-queries';

function SyncStatus({ link }: { link: MoodleLink }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const lastSync = link.syncedAt
    ? t('moodle.lastSync', { time: formatDateTime(link.syncedAt) })
    : t('moodle.notSynced');
  return (
    <>
      <AppText variant="detail" color="secondaryText" aria-live="polite">
        {link.isSyncing ? t('moodle.syncing') : lastSync}
      </AppText>
      {link.problem && (
        <AppText variant="detail" color="warning">
          {t(`moodle.syncProblems.${link.problem}`)}
        </AppText>
      )}
    </>
  );
}

export function RoomMoodleSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { api } = useAccount();
  const { isOwner, archived } = useParticipation();
  const params = { roomId: useRoomId() };
  const accountState = useMoodleAccount().data?.state;
  const link = useMoodleLink();
  const reload = useMoodleReload();
  const [sheet, setSheet] = useState<'link' | 'unlink'>();
  const sync = useAction(() => api.call(moodleEndpoints.syncCourse, { params }).then(reload));

  const canManage = isOwner && !archived;
  const isConnected = accountState === 'connected';
  if (!accountState || accountState === 'disabled' || link === undefined) return null;
  if (!link && !canManage) return null;
  return (
    <>
      <Section title={t('moodle.title')}>
        {link && (
          <ListRow
            icon={GraduationCap}
            title={link.courseName}
            description={<SyncStatus link={link} />}
          />
        )}
        {link && (
          <ListRow
            hasChevron
            icon={BookOpen}
            title={t('moodle.materials')}
            onPress={() => navigation.navigate('MoodleMaterials', params)}
          />
        )}
        {!isConnected && <ConnectRow isExpired={accountState === 'expired'} />}
        {isConnected && !link && (
          <ListRow
            icon={GraduationCap}
            title={t('moodle.linkCourse')}
            description={t('moodle.linkCourseHint')}
            onPress={() => setSheet('link')}
          />
        )}
        {isConnected && link && canManage && (
          <ListRow icon={RefreshCw} title={t('moodle.syncNow')} onPress={sync.run} />
        )}
        {link && isOwner && (
          <ListRow icon={Unlink} title={t('moodle.unlink')} onPress={() => setSheet('unlink')} />
        )}
      </Section>
      {sheet === 'link' && <LinkCourseSheet onClose={() => setSheet(undefined)} />}
      {sheet === 'unlink' && (
        <ConfirmSheet
          isDestructive
          title={t('moodle.unlinkTitle')}
          message={t('moodle.unlinkMessage')}
          confirmLabel={t('moodle.unlink')}
          onConfirm={() => api.call(moodleEndpoints.unlinkCourse, { params }).then(reload)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
