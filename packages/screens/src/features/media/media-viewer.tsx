/** Shows a photo, a GIF or a video on the whole screen. */
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MediaFile } from '@halaqa/client';
import { useDevice } from '../../app/contexts';
import { useFormatters } from '../../i18n/formatters';
import { AppText, Column, createStyles, DirectionView, IconButton, Row, UserText } from '../../ui';
import { useFileActions, useMediaDownload, type FileAction } from './use-media-file';
import { ViewedImage, ViewedVideo } from './viewer-content';

interface MediaViewerProps {
  file: MediaFile;
  onClose: () => void;
}

function useSizeText(file: MediaFile): string {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const download = useMediaDownload(file);
  const size = formatBytes(file.attachment.sizeBytes);
  if (!download) return size;
  if (download.status === 'waiting') return t('files.waitingToDownload');
  return t('media.received', { received: formatBytes(download.receivedBytes), size });
}

function ViewerHeader({ file, title, onClose }: MediaViewerProps & { title: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const canShare = useDevice().canShareFile(file.attachment);
  const [errorText, setErrorText] = useState<string>();
  const { run } = useFileActions(file, setErrorText);

  function runAction(action: FileAction): void {
    setErrorText(undefined);
    run(action);
  }

  return (
    <View style={styles.header}>
      <Row gap="xs">
        <IconButton icon={X} color="onMedia" label={t('common.close')} onPress={onClose} />
        <Column fill>
          <UserText
            role="heading"
            text={title}
            variant="heading"
            color="onMedia"
            numberOfLines={1}
          />
          <AppText variant="caption" color="onMedia">
            {useSizeText(file)}
          </AppText>
        </Column>
        {canShare && (
          <IconButton
            icon={Share}
            color="onMedia"
            label={t('files.share', { name: title })}
            onPress={() => runAction('shareFile')}
          />
        )}
        <IconButton
          icon={Download}
          color="onMedia"
          label={t('files.download', { name: title })}
          onPress={() => runAction('saveFile')}
        />
      </Row>
      {errorText !== undefined && (
        <AppText role="alert" variant="detail" color="onMedia" align="center">
          {errorText}
        </AppText>
      )}
    </View>
  );
}

export function MediaViewer({ file, onClose }: MediaViewerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { fileName, mimeType } = file.attachment;
  const isVideo = mimeType.startsWith('video/');
  const imageTitle = mimeType === 'image/gif' ? t('media.gif') : t('media.photo');
  const title = isVideo ? fileName : imageTitle;
  const insets = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingHorizontal: Math.max(left, right),
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <DirectionView style={[styles.viewer, insets]}>
          <ViewerHeader file={file} title={title} onClose={onClose} />
          <View style={styles.content}>
            {isVideo ? (
              <ViewedVideo file={file} />
            ) : (
              <ViewedImage file={file} label={title} onDismiss={onClose} />
            )}
          </View>
        </DirectionView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  viewer: { flex: 1, backgroundColor: colors.mediaBackground },
  header: { padding: spacing.xs },
  content: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
}));
