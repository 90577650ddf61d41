/** Builds and parses invitation links. */
import type { AccountRoutes } from '../../navigation/routes';

export type Invitation = AccountRoutes['Invitation'];

const INVITATION_URL = /\/app\/invite\/([\w-]+)\/?(?:\?([^#]*))?/;

/** The link that people share. It opens the browser app. */
export function buildInvitationUrl(serverUrl: string, invitationKey: string): string {
  return new URL(`/app/invite/${invitationKey}`, serverUrl).href;
}

/** Names the server, because the phone app may be set to another one. */
export function buildPhoneAppUrl(serverUrl: string, invitationKey: string): string {
  const query = new URLSearchParams({ server: serverUrl });
  return `halaqa://app/invite/${encodeURIComponent(invitationKey)}?${query.toString()}`;
}

/** Accepts both kinds of link. Returns null for any other URL. */
export function parseInvitationUrl(url: string | null): Invitation | null {
  const [, invitationKey, query] = INVITATION_URL.exec(url ?? '') ?? [];
  if (!invitationKey) return null;
  return { invitationKey, server: new URLSearchParams(query).get('server') ?? undefined };
}
