/** The teacher's view of an assignment: its details, the class-wide actions and every student. */
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type FlatList } from 'react-native';
import { foldForSearch, type Assignment, type RosterEntry } from '@halaqa/contract';
import { useAppNavigation } from '../../navigation/routes';
import {
  Column,
  createStyles,
  EmptyState,
  QueryPlaceholder,
  SearchField,
  useIsWideLayout,
} from '../../ui';
import { ReturnMarksSheet } from './return-marks-sheet';
import { RosterActions } from './roster-actions';
import { RosterFilterBar } from './roster-filter-bar';
import { filterRoster, type RosterFilter } from './roster-filters';
import { RosterList } from './roster-list';
import { RosterTable } from './roster-table';
import { useRoster } from './use-roster';

const NO_ENTRIES: RosterEntry[] = [];
const MAX_SIDE_PANE_WIDTH = 380;

function searchRoster(entries: RosterEntry[], searchText: string): RosterEntry[] {
  const words = foldForSearch(searchText).split(' ');
  return entries.filter(({ displayName }) => {
    const foldedName = foldForSearch(displayName);
    return words.every(word => foldedName.includes(word));
  });
}

function RosterPlaceholder({ query }: { query: ReturnType<typeof useRoster> }): ReactNode {
  const { t } = useTranslation();
  if (!query.data) return <QueryPlaceholder query={query} />;
  return query.data.items.length === 0 ? (
    <EmptyState
      icon={UsersRound}
      title={t('roster.noStudents')}
      description={t('roster.noStudentsHint')}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('roster.noMatches')}
      description={t('roster.noMatchesHint')}
    />
  );
}

export function Roster({
  assignment,
  overview,
}: {
  assignment: Assignment;
  overview: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const query = useRoster(assignment);
  const [filter, setFilter] = useState<RosterFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [isReturningMarks, setIsReturningMarks] = useState(false);
  const { id: assignmentId, roomId, maxPoints } = assignment;
  const entries = query.data?.items ?? NO_ENTRIES;
  const draftCount = entries.filter(entry => entry.draftMark).length;
  const matches = useMemo(() => searchRoster(entries, searchText), [entries, searchText]);
  const onOpen = useCallback(
    (studentId: string) =>
      navigation.navigate('Marking', { roomId, assignmentId, studentId, filter }),
    [navigation, roomId, assignmentId, filter]
  );

  // On a phone, the summary would otherwise leave no room for the results above the keyboard.
  const listRef = useRef<FlatList<RosterEntry>>(null);
  const summaryHeight = useRef(0);
  const scrollPastSummary = (): void =>
    listRef.current?.scrollToOffset({ offset: summaryHeight.current, animated: false });

  const summary = (
    <>
      {overview}
      <RosterActions
        assignment={assignment}
        entries={entries}
        draftCount={draftCount}
        onReturnMarks={() => setIsReturningMarks(true)}
      />
    </>
  );
  const controls = entries.length > 0 && (
    <Column gap="sm">
      <SearchField
        label={t('roster.search')}
        value={searchText}
        onChangeText={setSearchText}
        onFocus={scrollPastSummary}
      />
      <RosterFilterBar entries={matches} value={filter} onChange={setFilter} />
    </Column>
  );
  const placeholder = <RosterPlaceholder query={query} />;
  const view = { entries: filterRoster(matches, filter), placeholder, maxPoints, onOpen };
  const header = (
    <>
      <Column
        gap="lg"
        onLayout={event => (summaryHeight.current = event.nativeEvent.layout.height)}
      >
        {summary}
      </Column>
      {controls}
    </>
  );

  // A change of width remounts the summary, so the sheet stays outside it.
  return (
    <>
      {isWide ? (
        <View style={styles.panes}>
          <View style={styles.sidePane}>
            <ScrollView contentContainerStyle={styles.paneContent}>{summary}</ScrollView>
          </View>
          <Column fill style={[styles.paneContent, styles.mainPane]}>
            {controls}
            <RosterTable {...view} />
          </Column>
        </View>
      ) : (
        <RosterList {...view} ref={listRef} header={header} />
      )}
      {isReturningMarks && (
        <ReturnMarksSheet
          assignment={assignment}
          draftCount={draftCount}
          onClose={() => setIsReturningMarks(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: { width: '30%', maxWidth: MAX_SIDE_PANE_WIDTH },
  mainPane: { paddingStart: 0 },
  paneContent: { gap: spacing.lg, padding: spacing.lg },
}));
