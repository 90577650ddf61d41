/** How many questions wait in a room, for its owner. All tags share one request. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryTags, selectRoom, selectUser } from '@halaqa/client';
import { questionEndpoints } from '@halaqa/contract';
import { useAccountSelector } from '../../app/contexts';
import { useEndpointQuery } from '../../hooks/use-endpoint-query';
import { Tag } from '../../ui';

export function OpenQuestionsTag({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useAccountSelector(
    state => selectRoom(state, roomId)?.ownerId === selectUser(state).id
  );
  const { data } = useEndpointQuery(
    questionEndpoints.countOpenQuestions,
    {},
    { tags: [queryTags.openQuestionCounts], skip: !isOwner }
  );
  const count = data?.items.find(item => item.roomId === roomId)?.count;
  return count ? <Tag tone="warning" label={t('questions.openCount', { count })} /> : null;
}
