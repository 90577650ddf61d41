/** A student's submitted files as the teacher sees them: the latest version, then earlier ones. */
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RosterEntry, SubmissionVersion } from '@halaqa/contract';
import { useDevice } from '../../app/contexts';
import { useFormatters } from '../../i18n/formatters';
import { Button, ListRow, Section, Tag } from '../../ui';
import { AttachmentRow } from '../files/file-rows';
import { getDownloadName } from './download-name';

interface VersionSectionProps {
  submission: SubmissionVersion;
  fileStem: string;
}

function VersionSection({ submission, fileStem }: VersionSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDeadline, formatDateTime } = useFormatters();
  const timeZone = useDevice().getTimeZone();
  return (
    <Section title={t('roster.version', { version: submission.version })}>
      <ListRow
        title={formatDeadline(submission.submittedAt)}
        description={t('roster.uploadStarted', {
          time: formatDateTime(submission.uploadStartedAt),
        })}
        trailing={submission.late && <Tag label={t('submissions.late')} tone="warning" />}
      />
      {submission.attachments.map(attachment => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          downloadName={getDownloadName({ attachment, submission, fileStem }, timeZone)}
        />
      ))}
    </Section>
  );
}

export function SubmissionVersions({ entry }: { entry: RosterEntry }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { versions, fileStem } = entry;
  return (
    <>
      {(isExpanded ? versions : versions.slice(0, 1)).map(submission => (
        <VersionSection key={submission.id} submission={submission} fileStem={fileStem} />
      ))}
      {!isExpanded && versions.length > 1 && (
        <Button
          icon={Layers}
          variant="plain"
          label={t('roster.earlierVersions', { versionCount: versions.length - 1 })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
