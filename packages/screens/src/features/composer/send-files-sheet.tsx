/** Shows the chosen files before they are sent, with their names and an optional caption. */
import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import type { LocalFile } from '@halaqa/client';
import { FileNameSchema, MessageTextSchema } from '@halaqa/contract';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useFormatters } from '../../i18n/formatters';
import {
  Column,
  createStyles,
  FormTextField,
  IconButton,
  Notice,
  Row,
  Sheet,
  SubmitButton,
} from '../../ui';
import { CARD_COLORS } from '../media/card-layout';
import { MediaButton } from '../media/media-button';
import { getMessageType, isPicture, renameFile, type QueueFile } from './outgoing-files';

type FormValues = Record<string, string>;

/** Every field but the caption is a document's name. */
const FormSchema: z.ZodType<FormValues, FormValues> = z
  .object({ caption: MessageTextSchema })
  .catchall(FileNameSchema);

export interface FileSelection {
  files: LocalFile[];
  /** Why other chosen files were left out. */
  refusals: string[];
}

export interface SendCallbacks {
  queueFile: QueueFile;
  /** Receives what was typed as a caption when the sheet is dismissed. */
  onUnsentCaption: (caption: string) => void;
}

interface SendFilesSheetProps extends FileSelection, SendCallbacks {
  onClose: () => void;
}

export function SendFilesSheet({
  files,
  refusals,
  queueFile,
  onUnsentCaption,
  onClose,
}: SendFilesSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatBytes } = useFormatters();
  const [items, setItems] = useState(() =>
    files.map((file, index) => ({ file, fieldName: `name${index}` }))
  );
  const pictures = items.filter(({ file }) => isPicture(file));
  const documents = items.filter(({ file }) => !isPicture(file));
  const hasSeveral = items.length > 1;

  const form = useSchemaForm<FormValues>({
    schema: FormSchema,
    defaultValues: {
      caption: '',
      ...Object.fromEntries(documents.map(({ file, fieldName }) => [fieldName, file.fileName])),
    },
    async onSubmit(typedValues) {
      const values = FormSchema.parse(typedValues);
      for (const [index, { file, fieldName }] of items.entries()) {
        const caption = index === items.length - 1 ? values.caption : '';
        const message = { type: getMessageType(file), text: caption || undefined };
        await queueFile(message, renameFile(file, values[fieldName] ?? file.fileName));
        // If a later file fails, a second attempt must not repeat this one.
        removeItem(fieldName);
      }
      onClose();
    },
  });

  function removeItem(fieldName: string): void {
    form.unregister(fieldName);
    setItems(current => current.filter(item => item.fieldName !== fieldName));
  }

  function dismissSheet(): void {
    const caption = form.getValues('caption');
    if (caption && !form.isSubmitting) onUnsentCaption(caption);
    onClose();
  }

  return (
    <Sheet title={t('composer.sendFiles')} onClose={dismissSheet}>
      {refusals.length > 0 && <Notice tone="danger" text={refusals.join('\n')} />}
      {pictures.length > 0 && (
        <Row wrap>
          {pictures.map(({ file: { uri, fileName: name }, fieldName }) => (
            <View
              key={fieldName}
              style={[styles.picture, hasSeveral ? styles.tile : styles.single]}
            >
              <Image
                accessibilityLabel={name}
                source={{ uri }}
                contentFit={hasSeveral ? 'cover' : 'contain'}
                cachePolicy="none"
                style={StyleSheet.absoluteFill}
              />
              {hasSeveral && (
                <MediaButton
                  icon={X}
                  label={t('files.remove', { name })}
                  colors={CARD_COLORS.picture}
                  onPress={() => removeItem(fieldName)}
                />
              )}
            </View>
          ))}
        </Row>
      )}
      {documents.map(({ file, fieldName }) => (
        <Row key={fieldName} gap="xs">
          <Column fill>
            <FormTextField
              form={form}
              name={fieldName}
              label={t('composer.fileName')}
              hint={formatBytes(file.sizeBytes)}
              autoCapitalize="none"
              autoCorrect={false}
            />
          </Column>
          {hasSeveral && (
            <IconButton
              icon={X}
              color="secondaryText"
              label={t('files.remove', { name: file.fileName })}
              onPress={() => removeItem(fieldName)}
            />
          )}
        </Row>
      ))}
      {documents.length > 0 && <Notice text={t('composer.filePrivacy')} />}
      <FormTextField form={form} name="caption" label={t('composer.caption')} />
      <SubmitButton form={form} label={t('composer.send')} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  picture: {
    alignItems: 'flex-end',
    overflow: 'hidden',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.mutedSurface,
  },
  single: { width: '100%', aspectRatio: 3 / 2 },
  tile: { width: '48%', aspectRatio: 4 / 3 },
}));
