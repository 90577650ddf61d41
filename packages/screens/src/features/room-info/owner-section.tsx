/** Edit, archive or restore, and delete. */
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ConfirmSheet, ListRow, Section } from '../../ui';
import { useParticipation, useRoomId } from '../rooms/room-gate';
import { useRoomUpdate } from '../rooms/use-room-update';
import { DeleteRoomSheet } from './delete-room-sheet';

export function OwnerSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const roomId = useRoomId();
  const updateRoom = useRoomUpdate();
  const { isOwner, archived } = useParticipation();
  const [sheet, setSheet] = useState<'archiving' | 'restoring' | 'deletion' | null>(null);
  if (!isOwner) return null;
  const archiveAction = archived ? 'restoring' : 'archiving';
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <Section>
        <ListRow
          hasChevron
          icon={Pencil}
          title={t('rooms.edit')}
          onPress={() => navigation.navigate('EditRoom', { roomId })}
        />
        <ListRow
          icon={archived ? ArchiveRestore : Archive}
          title={t(`rooms.archive.${archiveAction}.label`)}
          onPress={() => setSheet(archiveAction)}
        />
        <ListRow
          isDestructive
          icon={Trash}
          title={t('rooms.deletion.label')}
          onPress={() => setSheet('deletion')}
        />
      </Section>
      {(sheet === 'archiving' || sheet === 'restoring') && (
        <ConfirmSheet
          title={t(`rooms.archive.${sheet}.title`)}
          message={t(`rooms.archive.${sheet}.message`)}
          confirmLabel={t(`rooms.archive.${sheet}.label`)}
          onConfirm={() => updateRoom({ archived: sheet === 'archiving' })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'deletion' && <DeleteRoomSheet onClose={closeSheet} />}
    </>
  );
}
