import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { foldForSearch, type Message } from '@halaqa/contract';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import type { RouteProps } from '../../navigation/routes';
import {
  createStyles,
  EmptyState,
  getWashColor,
  Screen,
  ScreenScroll,
  SearchField,
} from '../../ui';
import { MessageExcerpt } from '../chat/message-excerpt';
import { describeMessage, getSharedFileName } from '../chat/message-summary';
import { RoomGate, useRoomSelector } from '../rooms/room-gate';
import { ResultPages } from './result-pages';
import { buildSearchSnippet } from './search-snippet';

function SearchResult({ message, query }: { message: Message; query: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // A file with a caption may have matched by either.
  const fileName = message.text ? getSharedFileName(message) : undefined;
  const text = [describeMessage(t, message), fileName].filter(Boolean).join(' · ');
  return (
    <View style={styles.result}>
      <MessageExcerpt message={message} numberOfLines={3}>
        {buildSearchSnippet(text, query).map((word, index) => (
          <Fragment key={index}>
            {index > 0 && ' '}
            {word.isMatch ? <Text style={styles.match}>{word.text}</Text> : word.text}
          </Fragment>
        ))}
      </MessageExcerpt>
    </View>
  );
}

function MessageSearch(): ReactNode {
  const { t } = useTranslation();
  const roomTitle = useRoomSelector(room => room.title);
  const [typedText, setTypedText] = useState('');
  const query = useDebouncedValue(typedText.trim());
  return (
    <Screen title={t('messageSearch.title')} subtitle={roomTitle}>
      <ScreenScroll>
        <SearchField
          autoFocus
          label={t('messageSearch.label')}
          value={typedText}
          onChangeText={setTypedText}
        />
        {foldForSearch(query) === '' ? (
          <EmptyState
            icon={Search}
            title={t('messageSearch.start')}
            description={t('messageSearch.startHint')}
          />
        ) : (
          <ResultPages
            key={query}
            filter={{ q: query }}
            renderMessage={message => <SearchResult message={message} query={query} />}
            emptyState={
              <EmptyState
                icon={SearchX}
                title={t('messageSearch.empty')}
                description={t('messageSearch.emptyHint')}
              />
            }
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

export function MessageSearchScreen({ route }: RouteProps<'MessageSearch'>): ReactNode {
  return (
    <RoomGate roomId={route.params.roomId}>
      <MessageSearch />
    </RoomGate>
  );
}

const useStyles = createStyles(({ colors, spacing, typography }) => ({
  result: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  match: { ...typography.bodyStrong, backgroundColor: getWashColor(colors.primary) },
}));
