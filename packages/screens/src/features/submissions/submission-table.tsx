/** The teacher's list of each student's latest submission. */
import FolderDown from 'lucide-react-native/icons/folder-down';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { queryTags } from '@halaqa/client';
import {
  buildDownloadName,
  buildZipName,
  submissionEndpoints,
  type Assignment,
  type NamedSubmission,
} from '@halaqa/contract';
import { useAccount, useDevice } from '../../app/contexts';
import { useEndpointQuery } from '../../hooks/use-endpoint-query';
import { useFormatters } from '../../i18n/formatters';
import {
  Avatar,
  Button,
  Column,
  EmptyState,
  ListRow,
  QueryPlaceholder,
  Section,
  useContentStyle,
  UserText,
} from '../../ui';
import { SubmissionTag } from '../assignments/assignment-status';
import { AttachmentRow, DownloadProgress } from '../files/file-rows';
import { useDownload } from '../files/use-download';

function DownloadAllButton({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const url = useAccount().api.buildUrl(submissionEndpoints.downloadSubmissionsZip, {
    params: { assignmentId: assignment.id },
    query: { tz: useDevice().getTimeZone() },
  });
  const download = useDownload(url, buildZipName(assignment.title));
  if (download.state) {
    return (
      <Column gap="sm">
        <DownloadProgress state={download.state} />
        <Button variant="secondary" label={t('files.cancelDownload')} onPress={download.cancel} />
      </Column>
    );
  }
  return (
    <Button
      icon={FolderDown}
      label={t('submissions.downloadAll')}
      disabled={!assignment.submittedCount}
      onPress={download.start}
    />
  );
}

function SubmissionCard({ submission }: { submission: NamedSubmission }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const timeZone = useDevice().getTimeZone();
  const { studentId, displayName, fileStem, version, submittedAt } = submission;
  return (
    <Section>
      <ListRow
        leading={<Avatar id={studentId} name={displayName} />}
        title={<UserText text={displayName} variant="bodyStrong" />}
        description={t('submissions.timeAndVersion', {
          time: formatDateTime(submittedAt),
          version,
        })}
        trailing={<SubmissionTag submission={submission} />}
      />
      {submission.attachments.map((attachment, fileIndex) => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          downloadName={buildDownloadName({
            fileStem,
            submittedAt: new Date(submittedAt),
            timeZone,
            fileIndex,
            originalFileName: attachment.fileName,
          })}
        />
      ))}
    </Section>
  );
}

export function SubmissionTable({
  assignment,
  header,
}: {
  assignment: Assignment;
  header: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const query = useEndpointQuery(
    submissionEndpoints.listSubmissions,
    { params: { assignmentId: assignment.id } },
    { tags: [queryTags.submissions(assignment.id)] }
  );
  return (
    <FlatList
      data={query.data?.items}
      keyExtractor={submission => submission.studentId}
      renderItem={({ item }) => <SubmissionCard submission={item} />}
      contentContainerStyle={useContentStyle()}
      ListHeaderComponent={
        <Column gap="lg">
          {header}
          <DownloadAllButton assignment={assignment} />
        </Column>
      }
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            icon={Inbox}
            title={t('submissions.empty')}
            description={t('submissions.emptyHint')}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
    />
  );
}
