import type { Api } from '@halaqa/client';
import type { PersonName } from './people';

export interface SeedContext {
  serverUrl: string;
  api: Api;
  accessTokens: Record<PersonName, string>;
}

export function authorizeAs(
  context: SeedContext,
  name: PersonName
): { headers: Record<string, string> } {
  return { headers: { Authorization: `Bearer ${context.accessTokens[name]}` } };
}
