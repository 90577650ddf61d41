/** The owner's ways to bring people into the room. */
import type { ReactNode } from 'react';
import { JoinCodeCard } from '../room-info/join-code-card';
import { useRoom } from '../rooms/room-gate';

export function InvitationSection(): ReactNode {
  const { joinCode, archived } = useRoom();
  return joinCode && !archived ? <JoinCodeCard code={joinCode} /> : null;
}
