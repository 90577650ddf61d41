/** Picks, shows and removes the optional screenshot of a ticket. */
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '@halaqa/client';
import { useAction } from '../../hooks/use-action';
import { useLanguage } from '../../i18n/language';
import { Button, IconButton, Notice, ProgressBar, Section } from '../../ui';
import { describeFileRefusal } from '../files/file-refusal';
import { FileRow } from '../files/file-rows';
import { usePhotoPicker } from '../files/use-photo-picker';

interface ScreenshotFieldProps {
  file: LocalFile | null;
  onChange: (file: LocalFile | null) => void;
  /** Null unless the ticket is being sent. */
  uploadedFraction: number | null;
}

export function ScreenshotField({
  file,
  onChange,
  uploadedFraction,
}: ScreenshotFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { pickPhotos, permissionSheet } = usePhotoPicker();
  const [refusalText, setRefusalText] = useState<string | null>(null);
  const pickScreenshot = useAction(async () => {
    const [photo] = await pickPhotos({ source: 'library', limit: 1 });
    if (!photo) return;
    const refusal = describeFileRefusal(language, photo);
    setRefusalText(refusal);
    if (!refusal) onChange(photo);
  });

  if (file) {
    return (
      <Section>
        <FileRow
          file={file}
          trailing={
            uploadedFraction === null && (
              <IconButton
                icon={X}
                label={t('support.removeScreenshot')}
                onPress={() => onChange(null)}
              />
            )
          }
        >
          {uploadedFraction !== null && (
            <ProgressBar fraction={uploadedFraction} label={t('files.uploading')} />
          )}
        </FileRow>
      </Section>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={ImagePlus}
        label={t('support.addScreenshot')}
        isPending={pickScreenshot.isPending}
        onPress={pickScreenshot.run}
      />
      {refusalText !== null && <Notice tone="danger" text={refusalText} />}
      {permissionSheet}
    </>
  );
}
