import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moodleAssignmentEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { Button } from '../../ui';
import { useRoomId } from '../rooms/room-gate';

type PublishButtonProps = { assignmentIds: string[] } & Partial<ComponentProps<typeof Button>>;

export function PublishButton({ assignmentIds, ...props }: PublishButtonProps): ReactNode {
  const { t } = useTranslation();
  const { api, rooms } = useAccount();
  const roomId = useRoomId();
  const publish = useAction(async () => {
    const input = { params: { roomId }, body: { assignmentIds } };
    await api.call(moodleAssignmentEndpoints.publishImports, input);
    await rooms.catchUp(roomId);
  });
  return (
    <Button
      label={t('moodle.publish')}
      isPending={publish.isPending}
      onPress={publish.run}
      {...props}
    />
  );
}
