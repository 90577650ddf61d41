/** The members of a room. */
import * as z from 'zod';
import { createListSchema, defineEndpoints } from './endpoint';

export const MEMBER_STATUSES = ['active', 'suspended', 'removed', 'left'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export function isCurrentMember(status: MemberStatus): boolean {
  return status === 'active' || status === 'suspended';
}

export const MemberSchema = z.object({
  userId: z.string(),
  rev: z.number(),
  /** Empty for a deleted account, which the apps show as "Former member". */
  alias: z.string(),
  isOwner: z.boolean(),
  status: z.enum(MEMBER_STATUSES),
  /** Sent only to the room's owner. */
  fullName: z.string().optional(),
});
export type Member = z.infer<typeof MemberSchema>;

export const MemberUpdateSchema = z.object({ status: z.enum(['active', 'suspended', 'removed']) });
export type MemberUpdate = z.infer<typeof MemberUpdateSchema>;

export const memberEndpoints = defineEndpoints({
  listMembers: {
    method: 'GET',
    path: '/rooms/:roomId/members',
    summary: 'List current and former members',
    response: createListSchema(MemberSchema),
  },
  updateMember: {
    method: 'PATCH',
    path: '/rooms/:roomId/members/:userId',
    summary: 'Suspend, unsuspend, remove or readmit a member',
    body: MemberUpdateSchema,
    response: MemberSchema,
  },
  leaveRoom: { method: 'POST', path: '/rooms/:roomId/leave', summary: 'Leave a room' },
});
