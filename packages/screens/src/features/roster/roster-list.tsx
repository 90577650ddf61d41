/** The roster on a phone: one virtualized list under the assignment's details. */
import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList } from 'react-native';
import type { RosterEntry } from '@halaqa/contract';
import { useFormatters } from '../../i18n/formatters';
import {
  AppText,
  Avatar,
  Column,
  createStyles,
  ListRow,
  Section,
  useContentStyle,
  UserText,
} from '../../ui';
import { MarkTags, SubmissionTags } from './roster-tags';

/** How many screens of rows stay rendered. FlatList's default of 21 covers most of a large class. */
export const ROSTER_WINDOW_SIZE = 5;

export interface RosterRowProps {
  entry: RosterEntry;
  maxPoints: number | null;
  onOpen: (studentId: string) => void;
}

export interface RosterViewProps extends Omit<RosterRowProps, 'entry'> {
  entries: RosterEntry[];
  /** Shown while `entries` is empty. */
  placeholder: ReactElement;
}

const RosterRow = memo(function RosterRow({ entry, maxPoints, onOpen }: RosterRowProps): ReactNode {
  const { formatDateTime } = useFormatters();
  const { studentId, displayName } = entry;
  const [latest] = entry.versions;
  return (
    <Section>
      <ListRow
        hasChevron
        leading={<Avatar id={studentId} name={displayName} />}
        title={<UserText text={displayName} variant="bodyStrong" />}
        description={
          <Column gap="xs">
            {latest && (
              <AppText variant="caption" color="secondaryText">
                {formatDateTime(latest.submittedAt)}
              </AppText>
            )}
            <SubmissionTags entry={entry}>
              <MarkTags entry={entry} maxPoints={maxPoints} />
            </SubmissionTags>
          </Column>
        }
        onPress={() => onOpen(studentId)}
      />
    </Section>
  );
});

export function RosterList({
  ref,
  entries,
  placeholder,
  header,
  ...rowProps
}: RosterViewProps & { header: ReactElement; ref: Ref<FlatList<RosterEntry>> }): ReactNode {
  const styles = useStyles();
  return (
    <FlatList
      ref={ref}
      data={entries}
      windowSize={ROSTER_WINDOW_SIZE}
      keyExtractor={entry => entry.studentId}
      renderItem={({ item }) => <RosterRow entry={item} {...rowProps} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), styles.content]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={placeholder}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.sm },
  header: { gap: spacing.lg, marginBottom: spacing.xs },
}));
