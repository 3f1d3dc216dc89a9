import {io, type Socket} from 'socket.io-client';

import {getSession} from '../stores/sessionStore';
import {client} from './generated/client.gen';

interface ServerEvents {
  'activity:new': (payload: unknown) => void;
}

/** Connects as the signed-in member, and reconnects with backoff until `disconnect` is called. */
export function connectSocket(): Socket<ServerEvents> {
  return io(client.getConfig().baseURL, {
    transports: ['websocket'],
    auth: {token: getSession()?.token},
  });
}
