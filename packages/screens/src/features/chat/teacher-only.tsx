/** Teacher-only mode, from the owner's side. */
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { roomEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { AppText, Button, createStyles, Icon, Row } from '../../ui';
import { useParticipation, useRoomId } from '../rooms/room-gate';

export function useSetTeacherOnly(): (teacherOnly: boolean) => Promise<void> {
  const { api, rooms } = useAccount();
  const params = { roomId: useRoomId() };
  return async teacherOnly =>
    rooms.receiveRoom(await api.call(roomEndpoints.updateRoom, { params, body: { teacherOnly } }));
}

/** Reminds the owner that the mode is on, since their own composer looks as usual. */
export function TeacherOnlyBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOwner, teacherOnly, archived } = useParticipation();
  const setTeacherOnly = useAction(useSetTeacherOnly());
  if (!isOwner || !teacherOnly || archived) return null;
  return (
    <Row wrap style={styles.bar}>
      <Row style={styles.label}>
        <Icon source={Lock} size="small" color="secondaryText" />
        <AppText variant="detail" color="secondaryText" style={styles.label}>
          {t('teacherOnly.active')}
        </AppText>
      </Row>
      <Button
        variant="plain"
        label={t('teacherOnly.end')}
        isPending={setTeacherOnly.isPending}
        onPress={() => setTeacherOnly.run(false)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    justifyContent: 'flex-end',
    paddingStart: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  label: { flexGrow: 1, flexShrink: 1 },
}));
