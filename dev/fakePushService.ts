import axios from 'axios';

import type {PushService} from '../src/services/types';

const POLL_INTERVAL_MS = 3000;

/** Stand-in for a push vendor: polls the dev server's outbox while a handler is subscribed. */
export function createFakePushService(apiBaseUrl: string): PushService {
  let pushToken: string | null = null;

  async function collectMessages(): Promise<string[]> {
    return pushToken ? (await axios.post(`${apiBaseUrl}/dev/push/${pushToken}/collect`)).data : [];
  }

  return {
    async register(token) {
      pushToken = token;
    },
    onMessage(handler) {
      const intervalId = setInterval(async () => {
        // While the dev server is unreachable, its messages wait for the next poll.
        const messages = await collectMessages().catch(() => []);
        messages.forEach(message => handler(JSON.parse(message)));
      }, POLL_INTERVAL_MS);
      return () => {
        clearInterval(intervalId);
        pushToken = null;
      };
    },
  };
}
