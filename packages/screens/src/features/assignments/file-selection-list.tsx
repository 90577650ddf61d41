/** The files of a form, each removable, and the reasons for any that were refused. */
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Notice, ProgressBar, Section } from '../../ui';
import { FileRow } from '../files/file-rows';
import { getFileKey, type FileSelection } from './use-file-selection';

interface FileSelectionListProps {
  selection: FileSelection;
  title?: string;
}

export function FileSelectionList({ selection, title }: FileSelectionListProps): ReactNode {
  const { t } = useTranslation();
  const { files, refusals, currentUpload, isPicking, removeFile } = selection;
  return (
    <>
      {files.length > 0 && (
        <Section title={title}>
          {files.map(file => (
            <FileRow
              key={getFileKey(file)}
              file={file}
              trailing={
                <IconButton
                  icon={X}
                  color="secondaryText"
                  label={t('files.remove', { name: file.fileName })}
                  disabled={currentUpload !== null || isPicking}
                  onPress={() => removeFile(file)}
                />
              }
            >
              {currentUpload?.file === file && (
                <ProgressBar fraction={currentUpload.fraction} label={t('files.uploading')} />
              )}
            </FileRow>
          ))}
        </Section>
      )}
      {isPicking && <Notice text={t('submissions.preparingFiles')} />}
      {refusals.length > 0 && <Notice tone="danger" text={refusals.join('\n')} />}
    </>
  );
}
