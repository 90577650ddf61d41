/** Reads a course's announcements. */
import * as z from 'zod';
import { TimestampSchema } from './fields';
import { convertToName, convertToText, RAW_TEXT_PARAMS } from './text';
import { callFunction, type MoodleSession } from './transport';

const ALL_GROUPS = -1;
const MAX_DISCUSSION_COUNT = 500;

export interface Announcement {
  id: number;
  title: string;
  text: string;
  url: string;
  authorName: string;
  startsAtMs: number;
}

const DiscussionSchema = z.object({
  /** The field `id` identifies the discussion's first post. */
  discussion: z.number(),
  subject: z.string(),
  message: z.string(),
  messageformat: z.number(),
  userfullname: z.string().nullish(),
  groupid: z.number(),
  created: TimestampSchema,
  timestart: TimestampSchema,
  timeend: TimestampSchema,
});

export async function findAnnouncementForum(
  session: MoodleSession,
  courseId: number
): Promise<{ id: number; moduleId: number } | null> {
  const forums = await callFunction(
    session,
    'mod_forum_get_forums_by_courses',
    { courseids: [courseId] },
    z.array(z.object({ id: z.number(), cmid: z.number(), type: z.string() }))
  );
  const forum = forums.find(({ type }) => type === 'news');
  return forum ? { id: forum.id, moduleId: forum.cmid } : null;
}

/** Lists the announcements that are for everyone at `nowMs`, oldest first. */
export async function listCurrentAnnouncements(
  session: MoodleSession,
  forumId: number,
  nowMs: number
): Promise<Announcement[]> {
  const { discussions } = await callFunction(
    session,
    'mod_forum_get_forum_discussions',
    { forumid: forumId, page: 0, perpage: MAX_DISCUSSION_COUNT, ...RAW_TEXT_PARAMS },
    z.object({ discussions: z.array(DiscussionSchema) })
  );
  return discussions
    .filter(({ groupid }) => groupid === ALL_GROUPS)
    .filter(({ timestart, timeend }) => (timestart ?? 0) <= nowMs && nowMs < (timeend ?? Infinity))
    .map(raw => ({
      id: raw.discussion,
      title: convertToName(raw.subject, session.language),
      text: convertToText(raw.message, session.language, raw.messageformat),
      url: `${session.url}/mod/forum/discuss.php?d=${raw.discussion}`,
      authorName: raw.userfullname ?? '',
      startsAtMs: Math.max(raw.created ?? 0, raw.timestart ?? 0),
    }))
    .sort((first, second) => first.startsAtMs - second.startsAtMs || first.id - second.id);
}
