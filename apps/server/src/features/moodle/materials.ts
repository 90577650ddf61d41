/** Serves a course's materials with the reader's own token. Nothing of them is stored. */
import { Readable } from 'node:stream';
import { ApiError, type MoodleFileQuery, type MoodleSection } from '@halaqa/contract';
import * as moodle from '@halaqa/moodle';
import type { ServerContext } from '../../context';
import { sendFile } from '../../http/file-response';
import type { HttpContext } from '../../http/route';
import { getServedMimeType } from '../attachments/media-types';
import { requireMember } from '../rooms/room-access';
import { findLink } from './import-queries';
import { requestAsMoodleUser } from './moodle-access';

const MAX_MATERIAL_BYTES = 2 ** 31;

async function readMaterials(
  context: ServerContext,
  userId: string,
  roomId: string
): Promise<moodle.MaterialSection[]> {
  await requireMember(context.db, userId, roomId);
  const link = await findLink(context.db, roomId);
  if (!link) throw new ApiError('not_found');
  return requestAsMoodleUser(context, userId, session =>
    moodle.listMaterials(session, link.courseId)
  );
}

export async function listMaterials(
  context: ServerContext,
  userId: string,
  roomId: string
): Promise<MoodleSection[]> {
  return (await readMaterials(context, userId, roomId)).map(section => ({
    ...section,
    modules: section.modules.map(item => ({
      ...item,
      files: item.files.map(({ url, modifiedAtMs, ...file }) => file),
    })),
  }));
}

/** The file's address comes from Moodle's own listing, never from the caller. */
export async function serveMaterial(
  context: ServerContext,
  http: HttpContext,
  userId: string,
  { roomId, moduleId, path }: MoodleFileQuery & { roomId: string }
): Promise<Response> {
  const modules = (await readMaterials(context, userId, roomId)).flatMap(item => item.modules);
  const file = modules.find(({ id }) => id === moduleId)?.files.find(item => item.path === path);
  if (!file) throw new ApiError('not_found');
  const { sizeBytes, content } =
    http.req.method === 'HEAD'
      ? { sizeBytes: file.sizeBytes, content: [] }
      : await requestAsMoodleUser(context, userId, session =>
          moodle.downloadFile(session, file, MAX_MATERIAL_BYTES)
        );
  return sendFile(http, {
    fileName: file.fileName,
    mimeType: getServedMimeType(file.mimeType),
    contentLength: sizeBytes,
    openContent: () => Promise.resolve(Readable.from(content)),
  });
}
