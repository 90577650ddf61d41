/** The roster on a wide window: a virtualized table with a download button for each file. */
import FileDown from 'lucide-react-native/icons/file-down';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { attachmentEndpoints } from '@halaqa/contract';
import { useAccount, useDevice } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useFormatters } from '../../i18n/formatters';
import { AppText, Avatar, createStyles, IconButton, Row, Touchable, UserText } from '../../ui';
import { useRoomId } from '../rooms/room-gate';
import { getDownloadName, type SubmittedFile } from '../submissions/download-name';
import { ROSTER_WINDOW_SIZE, type RosterRowProps, type RosterViewProps } from './roster-list';
import { MarkTags, SubmissionTags } from './roster-tags';

const INITIAL_ROW_COUNT = 16;

/** Builds the address and the name only when pressed, since a table holds hundreds of these. */
function FileButton(file: SubmittedFile): ReactNode {
  const { t } = useTranslation();
  const { api, downloads } = useAccount();
  const device = useDevice();
  const roomId = useRoomId();
  const download = useAction(() => {
    const timeZone = device.getTimeZone();
    const url = api.buildUrl(attachmentEndpoints.downloadAttachment, {
      params: { attachmentId: file.attachment.id },
      query: { tz: timeZone },
    });
    return downloads.start({ url, roomId, fileName: getDownloadName(file, timeZone) });
  });
  return (
    <IconButton
      icon={FileDown}
      label={t('files.download', { name: file.attachment.fileName })}
      isPending={download.isPending}
      onPress={download.run}
    />
  );
}

const TableRow = memo(function TableRow({ entry, maxPoints, onOpen }: RosterRowProps): ReactNode {
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { studentId, displayName, fileStem } = entry;
  const [latest] = entry.versions;
  return (
    <Row role="row" style={styles.row}>
      <View role="cell" style={styles.nameCell}>
        <Touchable onPress={() => onOpen(studentId)} style={styles.nameButton}>
          <Avatar id={studentId} name={displayName} size="small" />
          <UserText text={displayName} variant="label" color="primary" style={styles.name} />
        </Touchable>
      </View>
      <View role="cell" style={styles.cell}>
        <SubmissionTags entry={entry} />
      </View>
      <View role="cell" style={styles.cell}>
        {latest && <AppText variant="detail">{formatDateTime(latest.submittedAt)}</AppText>}
      </View>
      <Row role="cell" wrap gap="xxs" style={styles.cell}>
        {latest?.attachments.map(attachment => (
          <FileButton
            key={attachment.id}
            attachment={attachment}
            submission={latest}
            fileStem={fileStem}
          />
        ))}
      </Row>
      <Row role="cell" wrap gap="xs" style={styles.cell}>
        <MarkTags entry={entry} maxPoints={maxPoints} />
      </Row>
    </Row>
  );
});

function TableHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const columns = ['student', 'status', 'time', 'files', 'mark'] as const;
  return (
    <Row role="row" style={[styles.row, styles.header]}>
      {columns.map(column => (
        <View
          key={column}
          role="columnheader"
          style={column === 'student' ? styles.nameCell : styles.cell}
        >
          <AppText variant="captionStrong" color="secondaryText">
            {t(`roster.columns.${column}`)}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

export function RosterTable({ entries, placeholder, ...rowProps }: RosterViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (entries.length === 0) return placeholder;
  return (
    <View role="table" aria-label={t('roster.title')} style={styles.table}>
      <TableHeader />
      <FlatList
        role="rowgroup"
        data={entries}
        windowSize={ROSTER_WINDOW_SIZE}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyExtractor={entry => entry.studentId}
        renderItem={({ item }) => <TableRow entry={item} {...rowProps} />}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  table: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  header: { minHeight: sizes.touchTarget, borderTopWidth: 0 },
  cell: { flex: 2 },
  nameCell: { flex: 3 },
  nameButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
}));
