/** Collects files from the pickers, a paste or a drop, and has the sender confirm them. */
import { useIsFocused } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findFileError, type LocalFile } from '@halaqa/client';
import { useDevice } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useLanguage } from '../../i18n/language';
import {
  createLazyComponent,
  createStyles,
  IconButton,
  renderSheetPlaceholder,
  useToast,
} from '../../ui';
import { describeFileRefusal } from '../files/file-refusal';
import { usePhotoPicker } from '../files/use-photo-picker';
import { AttachMenu, type AttachmentSource } from './attach-menu';
import { DropOverlay } from './drop-overlay';
import type { FileSelection, SendCallbacks } from './send-files-sheet';

const MAX_PHOTOS_PER_PICK = 10;

const SendFilesSheet = createLazyComponent(
  async () => (await import('./send-files-sheet')).SendFilesSheet,
  renderSheetPlaceholder
);

interface AttachButtonProps extends SendCallbacks {
  disabled: boolean;
}

export function AttachButton({ disabled, ...callbacks }: AttachButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const device = useDevice();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const { pickPhotos, permissionSheet } = usePhotoPicker();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  /** What is pasted or dropped while the sheet is open waits for its turn. */
  const [[selection], setSelections] = useState<FileSelection[]>([]);

  function receiveFiles(chosen: LocalFile[]): void {
    const files = chosen.filter(file => !findFileError(file));
    const refusals = chosen.flatMap(file => describeFileRefusal(language, file) ?? []);
    if (files.length > 0) setSelections(current => [...current, { files, refusals }]);
    else if (refusals.length > 0) showToast({ text: refusals.join('\n'), tone: 'danger' });
  }

  const pick = useAction(async (source: AttachmentSource) => {
    setIsMenuOpen(false);
    // iOS presents a picker from the topmost modal, and dismisses it along with that modal.
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    receiveFiles(
      await (source === 'documents'
        ? device.pickDocuments({ multiple: true })
        : pickPhotos({ source, limit: MAX_PHOTOS_PER_PICK }))
    );
  });

  const handleIncomingFiles = useEffectEvent(receiveFiles);
  useEffect(() => {
    if (!isFocused) return undefined;
    return device.subscribeToIncomingFiles?.({
      onFiles: files => handleIncomingFiles(files),
      onDragChange: setIsDragging,
    });
  }, [device, isFocused]);

  return (
    <>
      <IconButton
        icon={Paperclip}
        color="secondaryText"
        label={t('composer.attach')}
        disabled={disabled}
        isPending={pick.isPending}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      />
      {isMenuOpen && <AttachMenu onChoose={pick.run} onClose={() => setIsMenuOpen(false)} />}
      {selection && (
        <SendFilesSheet
          key={selection.files[0]?.uri}
          {...selection}
          {...callbacks}
          onClose={() => setSelections(current => current.filter(other => other !== selection))}
        />
      )}
      {isDragging && <DropOverlay />}
      {permissionSheet}
    </>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  button: { height: sizes.control, marginHorizontal: -spacing.xs },
}));
