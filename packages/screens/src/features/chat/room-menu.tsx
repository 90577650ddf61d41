/** The header button that holds everything about the room except its assignments. */
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { createStyles, IconButton, Tag } from '../../ui';
import { AlertSheet } from '../alerts/lazy-alert-sheet';
import { OpenQuestionsTag } from '../questions/open-questions-tag';
import { useReportsQuery } from '../reports/use-reports-query';
import { useParticipation, useRoomId, useRoomSelector } from '../rooms/room-gate';
import { ActionMenu } from './action-menu';
import { useSetTeacherOnly } from './teacher-only';

export function RoomMenu(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const roomId = useRoomId();
  const title = useRoomSelector(room => room.title);
  const { isOwner, teacherOnly, archived } = useParticipation();
  const setTeacherOnly = useSetTeacherOnly();
  const reportCount = useReportsQuery().data?.items.length ?? 0;
  const [openSheet, setOpenSheet] = useState<'menu' | 'alert'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const canPublish = isOwner && !archived;

  return (
    <View>
      <IconButton
        icon={EllipsisVertical}
        label={t('chat.roomMenu')}
        onPress={() => setOpenSheet('menu')}
      />
      {reportCount > 0 && <View role="img" aria-label={t('reports.waiting')} style={styles.dot} />}
      {canPublish && <AlertSheet isOpen={openSheet === 'alert'} onClose={closeSheet} />}
      {openSheet === 'menu' && (
        <ActionMenu
          title={title}
          onClose={closeSheet}
          actions={[
            canPublish && {
              icon: Megaphone,
              isIconDirectional: true,
              title: t('alerts.send'),
              onPress: () => setOpenSheet('alert'),
            },
            {
              icon: Search,
              title: t('messageSearch.title'),
              perform: () => navigation.navigate('MessageSearch', { roomId }),
            },
            {
              icon: CircleQuestionMark,
              title: t('questions.title'),
              trailing: <OpenQuestionsTag roomId={roomId} />,
              perform: () => navigation.navigate('Questions', { roomId }),
            },
            {
              icon: FolderOpen,
              title: t('sharedFiles.title'),
              perform: () => navigation.navigate('SharedFiles', { roomId }),
            },
            isOwner && {
              icon: Flag,
              title: t('reports.title'),
              trailing: reportCount > 0 && <Tag tone="danger" label={String(reportCount)} />,
              perform: () => navigation.navigate('Reports', { roomId }),
            },
            canPublish && {
              icon: teacherOnly ? LockOpen : Lock,
              title: teacherOnly ? t('teacherOnly.turnOff') : t('teacherOnly.turnOn'),
              perform: () => setTeacherOnly(!teacherOnly),
            },
            {
              icon: Info,
              title: t('rooms.info'),
              perform: () => navigation.navigate('RoomInfo', { roomId }),
            },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  dot: {
    position: 'absolute',
    top: spacing.sm,
    end: spacing.sm,
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
