/** One page of found messages, followed on request by the next. A deletion reloads each page. */
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryTags } from '@halaqa/client';
import { searchEndpoints, type Message, type SharedFileKind } from '@halaqa/contract';
import { useEndpointQuery } from '../../hooks/use-endpoint-query';
import { Button, QueryPlaceholder, Section } from '../../ui';
import { useRoomId } from '../rooms/room-gate';

interface ResultPagesProps {
  filter: { q: string } | { kind: SharedFileKind };
  cursor?: number;
  renderMessage: (message: Message) => ReactNode;
  emptyState: ReactNode;
}

export function ResultPages(props: ResultPagesProps): ReactNode {
  const { filter, cursor, renderMessage, emptyState } = props;
  const { t } = useTranslation();
  const roomId = useRoomId();
  const [isNextPageShown, setIsNextPageShown] = useState(false);
  const query = useEndpointQuery(
    'q' in filter ? searchEndpoints.searchMessages : searchEndpoints.listSharedFiles,
    { params: { roomId }, query: { ...filter, cursor } },
    {
      tags: [queryTags.messages(roomId), ...('q' in filter ? [] : [queryTags.sharedFiles(roomId)])],
    }
  );
  if (!query.data) return <QueryPlaceholder query={query} />;
  const { items, nextCursor } = query.data;
  if (items.length === 0) return emptyState;
  return (
    <>
      <Section>
        {items.map(message => (
          <Fragment key={message.id}>{renderMessage(message)}</Fragment>
        ))}
      </Section>
      {nextCursor !== null &&
        (isNextPageShown ? (
          <ResultPages {...props} cursor={Number(nextCursor)} emptyState={null} />
        ) : (
          <Button
            variant="secondary"
            label={t('common.showMore')}
            onPress={() => setIsNextPageShown(true)}
          />
        ))}
    </>
  );
}
