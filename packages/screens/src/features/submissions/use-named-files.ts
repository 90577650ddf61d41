import { buildDownloadName, type Attachment, type Submission } from '@halaqa/contract';
import { useDevice } from '../../app/contexts';

export interface NamedFile {
  attachment: Attachment;
  downloadName: string;
}

/** Pairs each file of a submission with the name under which the teacher saves it. */
export function useNamedFiles(submission: Submission, fileStem: string): NamedFile[] {
  const timeZone = useDevice().getTimeZone();
  const parts = { fileStem, timeZone, submittedAt: new Date(submission.submittedAt) };
  return submission.attachments.map((attachment, fileIndex) => ({
    attachment,
    downloadName: buildDownloadName({ ...parts, fileIndex, originalFileName: attachment.fileName }),
  }));
}
