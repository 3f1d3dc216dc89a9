import {io, type Socket} from 'socket.io-client';

import {getSession} from '../stores/sessionStore';
import {client} from './generated/client.gen';

const HANDSHAKE_RETRY_DELAY_MS = 5000;

interface ServerEvents {
  'activity:new': (payload: unknown) => void;
}

/** Connects as the signed-in member, and reconnects with backoff until `signal` aborts. */
export function connectSocket(signal: AbortSignal): Socket<ServerEvents> {
  const socket = io(client.getConfig().baseURL, {
    transports: ['websocket'],
    auth: {token: getSession()?.token},
  });
  socket.on('connect_error', error => {
    // Socket.IO reconnects after a lost transport, but not after a refused handshake.
    if (error.message === 'internal_error') {
      const timeoutId = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
      signal.addEventListener('abort', () => clearTimeout(timeoutId));
    }
  });
  signal.addEventListener('abort', () => socket.disconnect());
  return socket;
}
