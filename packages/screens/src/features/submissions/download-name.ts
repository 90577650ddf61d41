import { buildDownloadName, type Attachment, type Submission } from '@halaqa/contract';

export interface SubmittedFile {
  attachment: Attachment;
  submission: Submission;
  fileStem: string;
}

/** The name under which the teacher saves a submitted file. */
export function getDownloadName(
  { attachment, submission, fileStem }: SubmittedFile,
  timeZone: string
): string {
  return buildDownloadName({
    fileStem,
    timeZone,
    submittedAt: new Date(submission.submittedAt),
    fileIndex: submission.attachments.indexOf(attachment),
    originalFileName: attachment.fileName,
  });
}
