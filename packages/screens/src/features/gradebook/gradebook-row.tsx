/** Exports the gradebook of one assignment, or of the whole room. */
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildGradebookName, markEndpoints, type Assignment } from '@halaqa/contract';
import { useAccount, useDevice } from '../../app/contexts';
import { ListRow } from '../../ui';
import { DownloadProgress } from '../files/file-rows';
import { useDownload } from '../files/use-download';
import { useRoomId, useRoomSelector } from '../rooms/room-gate';

export function GradebookRow({ assignment }: { assignment?: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const roomId = useRoomId();
  const roomTitle = useRoomSelector(room => room.title);
  const query = { tz: useDevice().getTimeZone() };
  const url = assignment
    ? api.buildUrl(markEndpoints.downloadAssignmentGradebook, {
        params: { assignmentId: assignment.id },
        query,
      })
    : api.buildUrl(markEndpoints.downloadRoomGradebook, { params: { roomId }, query });
  const download = useDownload(url, buildGradebookName(assignment?.title ?? roomTitle));
  return (
    <ListRow
      icon={FileSpreadsheet}
      title={download.state ? t('files.cancelDownload') : t('gradebook.export')}
      description={download.state && <DownloadProgress state={download.state} />}
      onPress={download.state ? download.cancel : download.start}
    />
  );
}
