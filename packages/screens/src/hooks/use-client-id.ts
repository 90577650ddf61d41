/** Gives a retried request the `clientId` of its first attempt, so that it takes effect once. */
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

interface ClientIdSource {
  /** Returns the previous id if `content` serializes to the same JSON, else a new one. */
  getClientId: (content: unknown) => string;
  resetClientId: () => void;
}

export function useClientId(): ClientIdSource {
  const lastAttempt = useRef<{ json: string; clientId: string }>(null);
  return {
    getClientId(content) {
      const json = JSON.stringify(content);
      if (lastAttempt.current?.json === json) return lastAttempt.current.clientId;
      const clientId = createUuid();
      lastAttempt.current = { json, clientId };
      return clientId;
    },
    resetClientId() {
      lastAttempt.current = null;
    },
  };
}
