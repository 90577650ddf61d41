/** Downloads every student's latest submission as one zip: its size first, then the progress. */
import FolderDown from 'lucide-react-native/icons/folder-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildZipName,
  submissionEndpoints,
  type Assignment,
  type RosterEntry,
} from '@halaqa/contract';
import { useAccount, useDevice } from '../../app/contexts';
import { useFormatters } from '../../i18n/formatters';
import { AppText, Button, Column } from '../../ui';
import { DownloadProgress } from '../files/file-rows';
import { useDownload } from '../files/use-download';

interface DownloadAllProps {
  assignment: Assignment;
  entries: RosterEntry[];
}

export function DownloadAll({ assignment, entries }: DownloadAllProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const url = useAccount().api.buildUrl(submissionEndpoints.downloadSubmissionsZip, {
    params: { assignmentId: assignment.id },
    query: { tz: useDevice().getTimeZone() },
  });
  const { state, start, cancel } = useDownload(url, buildZipName(assignment.title));

  if (state) {
    return (
      <Column gap="sm">
        <Button variant="secondary" label={t('files.cancelDownload')} onPress={cancel} />
        <DownloadProgress state={state} />
        {state.status === 'running' && (
          <AppText variant="caption" color="secondaryText" align="center">
            {t('roster.zipProgress', {
              received: formatBytes(state.receivedBytes),
              size: formatBytes(state.sizeBytes),
            })}
          </AppText>
        )}
      </Column>
    );
  }

  const files = entries.flatMap(({ versions: [latest] }) => latest?.attachments ?? []);
  const sizeBytes = files.reduce((total, file) => total + file.sizeBytes, 0);
  return (
    <Column gap="xs">
      <Button
        icon={FolderDown}
        label={t('submissions.downloadAll')}
        disabled={!assignment.submittedCount}
        onPress={start}
      />
      {files.length > 0 && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('roster.zipSize', { count: files.length, size: formatBytes(sizeBytes) })}
        </AppText>
      )}
    </Column>
  );
}
