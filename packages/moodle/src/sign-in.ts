/** Obtains a token by password or through the browser, and identifies its user. */
import { createHash } from 'node:crypto';
import * as z from 'zod';
import {
  callFunction,
  callPublicFunction,
  postRequest,
  type MoodleSession,
  type MoodleSite,
} from './transport';

const SERVICE_NAME = 'moodle_mobile_app';
const LOGIN_IN_APP = 1;

export async function requestToken(
  site: MoodleSite,
  username: string,
  password: string
): Promise<string> {
  const form = new URLSearchParams({ username, password, service: SERVICE_NAME });
  const schema = z.object({ token: z.string() });
  return (await postRequest(site, '/login/token.php', form, schema)).token;
}

export async function getTokenUser(
  session: MoodleSession
): Promise<{ id: number; username: string }> {
  const schema = z.object({ userid: z.number(), username: z.string() });
  const info = await callFunction(session, 'core_webservice_get_site_info', {}, schema);
  return { id: info.userid, username: info.username };
}

/** On any other site, `launch.php` answers 404. */
export async function usesBrowserSignIn(site: MoodleSite): Promise<boolean> {
  const schema = z.object({ typeoflogin: z.number() });
  const config = await callPublicFunction(site, 'tool_mobile_get_public_config', {}, schema);
  return config.typeoflogin !== LOGIN_IN_APP;
}

export function buildLaunchUrl(site: MoodleSite, passport: string, urlScheme: string): string {
  const query = new URLSearchParams({ service: SERVICE_NAME, passport, urlscheme: urlScheme });
  return `${site.url}/admin/tool/mobile/launch.php?${query.toString()}`;
}

/** Returns the token in the URL that `launch.php` opened, or null if it is not for `passport`. */
export function readLaunchToken(
  site: MoodleSite,
  passport: string,
  callbackUrl: string
): string | null {
  const payload = /:\/\/token=([A-Za-z\d+/]+)/.exec(callbackUrl)?.[1] ?? '';
  const [signature, token] = Buffer.from(payload, 'base64').toString().split(':::');
  const expectedSignature = createHash('md5').update(`${site.url}${passport}`).digest('hex');
  return token && signature === expectedSignature ? token : null;
}
