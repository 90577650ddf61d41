/** A closed room's code, for its owner to pass on or replace. Works below a `RoomGate`. */
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { roomEndpoints } from '@halaqa/contract';
import { useAccount, useDevice } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { AppText, Button, Card, Column, ConfirmSheet, createStyles, Row, useToast } from '../../ui';
import { useRoomId } from '../rooms/room-gate';

function RegenerateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { api, rooms } = useAccount();
  const params = { roomId: useRoomId() };
  return (
    <ConfirmSheet
      title={t('rooms.regeneration.title')}
      message={t('rooms.regeneration.message')}
      confirmLabel={t('rooms.regeneration.label')}
      onConfirm={async () =>
        rooms.receiveRoom(await api.call(roomEndpoints.regenerateJoinCode, { params }))
      }
      onClose={onClose}
    />
  );
}

export function JoinCodeCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const device = useDevice();
  const showToast = useToast();
  const [isRegenerating, setIsRegenerating] = useState(false);
  const copyCode = useAction(async () => {
    await device.copyText(code);
    showToast({ text: t('common.copied') });
  });
  return (
    <Card>
      <Column>
        <AppText variant="detail" color="secondaryText" align="center">
          {t('rooms.code')}
        </AppText>
        <AppText
          testID="join-code"
          selectable
          variant="display"
          color="primary"
          direction="ltr"
          align="center"
          style={styles.code}
        >
          {code}
        </AppText>
      </Column>
      <Row wrap>
        <Button
          variant="secondary"
          icon={Copy}
          label={t('rooms.copyCode')}
          onPress={copyCode.run}
          style={styles.action}
        />
        <Button
          variant="plain"
          icon={RefreshCw}
          label={t('rooms.regeneration.label')}
          onPress={() => setIsRegenerating(true)}
          style={styles.action}
        />
      </Row>
      {isRegenerating && <RegenerateSheet onClose={() => setIsRegenerating(false)} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  code: { letterSpacing: spacing.xs },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
