/** The owner's actions on one member: a menu, then a confirmation. */
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { memberEndpoints, type Member, type MemberStatus } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { ConfirmSheet, ListRow, Sheet } from '../../ui';
import { useRoomId } from '../rooms/room-gate';
import { NearDeadlines } from './near-deadlines';

const ACTIONS = {
  suspend: { status: 'suspended', icon: MessageCircleOff, isDestructive: true },
  unsuspend: { status: 'active', icon: MessageCircle, isDestructive: false },
  remove: { status: 'removed', icon: UserRoundMinus, isDestructive: true },
  readmit: { status: 'active', icon: UserRoundPlus, isDestructive: false },
} as const;

type ModerationAction = keyof typeof ACTIONS;

const ACTIONS_BY_STATUS: Record<MemberStatus, ModerationAction[]> = {
  active: ['suspend', 'remove'],
  suspended: ['unsuspend', 'remove'],
  removed: ['readmit'],
  left: ['remove'],
};

interface ModerationSheetProps {
  member: Member;
  /** Skips the menu. */
  initialAction?: ModerationAction;
  onClose: () => void;
}

export function ModerationSheet({
  member,
  initialAction,
  onClose,
}: ModerationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { api, rooms } = useAccount();
  const roomId = useRoomId();
  const [chosenAction, setChosenAction] = useState(initialAction);
  const name = member.fullName ?? member.alias;

  async function applyAction(action: ModerationAction): Promise<void> {
    const params = { roomId, userId: member.userId };
    const body = { status: ACTIONS[action].status };
    rooms.receiveMember(roomId, await api.call(memberEndpoints.updateMember, { params, body }));
  }

  if (chosenAction) {
    return (
      <ConfirmSheet
        isDestructive={ACTIONS[chosenAction].isDestructive}
        title={t(`members.actions.${chosenAction}.title`, { name })}
        message={t(`members.actions.${chosenAction}.message`)}
        confirmLabel={t(`members.actions.${chosenAction}.label`)}
        onConfirm={() => applyAction(chosenAction)}
        onClose={onClose}
      >
        {chosenAction === 'suspend' && <NearDeadlines />}
      </ConfirmSheet>
    );
  }
  return (
    <Sheet isMenu title={name} onClose={onClose}>
      {ACTIONS_BY_STATUS[member.status].map(action => (
        <ListRow
          key={action}
          icon={ACTIONS[action].icon}
          isDestructive={action === 'remove'}
          title={t(`members.actions.${action}.label`)}
          onPress={() => setChosenAction(action)}
        />
      ))}
    </Sheet>
  );
}
