/** Invitations. An invitation's key is a closed room's join code, or an open room's id. */
import * as z from 'zod';
import { defineEndpoints } from './endpoint';
import { RoomListingSchema } from './rooms';

export const invitationEndpoints = defineEndpoints({
  previewInvitation: {
    method: 'GET',
    path: '/invitation',
    summary: 'Get the room that an invitation leads to, if the caller may join it',
    query: z.object({ key: z.string() }),
    response: RoomListingSchema,
  },
});
