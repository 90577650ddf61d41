/** Shows a course's announcements as cards in the chat, for as long as Moodle shows them. */
import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import { foldForSearch, LIMITS } from '@halaqa/contract';
import { getTranslator } from '@halaqa/locales';
import * as moodle from '@halaqa/moodle';
import { saveMessage } from '../messages/message-change';
import { eraseMessage } from '../messages/message-editing';
import { postMessage } from '../messages/message-posting';
import { presentMessage } from '../messages/message-queries';
import { messages } from '../messages/tables';
import type { Change } from '../rooms/room-change';
import type { RoomRow } from '../rooms/tables';
import { fitName, fitText } from './imported-text';
import type { CourseView } from './student-view';
import { moodleAnnouncements, type MoodleLinkRow } from './tables';

const MAX_TITLE_LENGTH = 255;
/** How many of a course's earlier announcements the first sync posts. */
const BACKLOG_SIZE = 3;

export interface AnnouncementCard {
  discussionId: number;
  content: { text: string | null; systemParams: { title: string; url: string } };
}

export async function readAnnouncements(view: CourseView): Promise<AnnouncementCard[]> {
  const { session, courseId, sectionIdByModule, nowMs } = view;
  const forum = await moodle.catchRefusal(moodle.findAnnouncementForum(session, courseId));
  if (!forum || !sectionIdByModule.has(forum.moduleId)) return [];
  const announcements =
    (await moodle.catchRefusal(moodle.listCurrentAnnouncements(session, forum.id, nowMs))) ?? [];
  const t = getTranslator(session.language);

  return announcements.map(({ id, title, text, url, authorName }) => {
    // Authors often sign with their real name, which members must not learn from the room.
    const hideAuthor = (source: string): string =>
      authorName ? source.replaceAll(authorName, t('roles.teacher')) : source;
    const content = {
      text: fitText(hideAuthor(text), LIMITS.messageLength.max) || null,
      systemParams: { title: fitName(hideAuthor(title), MAX_TITLE_LENGTH), url },
    };
    return { discussionId: id, content };
  });
}

export async function applyAnnouncements(
  change: Change,
  room: RoomRow,
  { roomId, courseId, syncedAt }: MoodleLinkRow,
  cards: AnnouncementCard[]
): Promise<void> {
  const known = await change.tx
    .select({ discussionId: moodleAnnouncements.discussionId, message: messages })
    .from(moodleAnnouncements)
    .leftJoin(messages, eq(messages.id, moodleAnnouncements.messageId))
    .where(and(eq(moodleAnnouncements.roomId, roomId), eq(moodleAnnouncements.courseId, courseId)));

  for (const { discussionId, message } of known) {
    if (message?.state !== 'sent') continue;
    const content = cards.find(card => card.discussionId === discussionId)?.content;
    if (!content) {
      await eraseMessage(change, presentMessage(message, null));
    } else if (!isDeepStrictEqual(message, { ...message, ...content })) {
      const searchText = foldForSearch(content.text ?? '');
      await saveMessage(change, message, { ...content, searchText });
    }
  }

  const knownIds = new Set(known.map(row => row.discussionId));
  const newCards = cards.filter(card => !knownIds.has(card.discussionId));
  const postedCards = syncedAt ? newCards : newCards.slice(-BACKLOG_SIZE);
  const draft = {
    senderId: room.ownerId,
    type: 'system',
    systemKey: 'moodle_announcement',
  } as const;
  for (const card of newCards) {
    const message = postedCards.includes(card)
      ? await postMessage(change, room, { ...draft, ...card.content })
      : null;
    await change.tx
      .insert(moodleAnnouncements)
      .values({ roomId, courseId, discussionId: card.discussionId, messageId: message?.id });
  }
}
