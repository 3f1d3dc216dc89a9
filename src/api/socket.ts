/** The signed-in member's Socket.IO connection. Generated schemas check every event and acknowledgement. */
import {io, type Socket} from 'socket.io-client';
import {create} from 'zustand';

import {getSession} from '../stores/sessionStore';
import {ApiError} from './errors';
import type {ClientEventResults, ClientEvents, ServerEvents} from './generated';
import {client} from './generated/client.gen';
import {zClientEventResults, zErrorResponse, zServerEvents} from './generated/zod.gen';
import {endRevokedSession} from './signOut';

const HANDSHAKE_RETRY_DELAY_MS = 5000;
const ACK_TIMEOUT_MS = 10_000;

export type ServerEventHandlers = {
  [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void;
};

export const useSocketStore = create<{status: 'connecting' | 'connected' | 'reconnecting'}>(() => ({
  status: 'connecting',
}));

let currentSocket: Socket | null = null;

function addEventListener<Name extends keyof ServerEvents>(
  socket: Socket,
  name: Name,
  handlers: ServerEventHandlers,
): void {
  socket.on<string>(name, payload =>
    handlers[name](zServerEvents.shape[name].parse(payload) as ServerEvents[Name]),
  );
}

/** Connects, and reconnects with backoff until the returned function is called. */
export function connectSocket(handlers: ServerEventHandlers, onConnect: () => void): () => void {
  const socket = io(client.getConfig().baseURL, {
    transports: ['websocket'],
    auth: {token: getSession()?.token},
    ackTimeout: ACK_TIMEOUT_MS,
  });
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  socket.on('connect', () => {
    useSocketStore.setState({status: 'connected'});
    onConnect();
  });
  socket.on('disconnect', () => {
    // An event that was emitted just as the connection expired would be sent after reconnecting.
    socket.sendBuffer = [];
    useSocketStore.setState({status: 'reconnecting'});
  });
  socket.on('connect_error', error => {
    useSocketStore.setState({status: 'reconnecting'});
    if (error.message === 'unauthorized') {
      endRevokedSession();
    } else if (['internal_error', 'rate_limited'].includes(error.message)) {
      // Socket.IO reconnects after a lost transport, but not after a refused handshake.
      retryTimeoutId = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
    }
  });
  for (const name of zServerEvents.keyof().options) {
    addEventListener(socket, name, handlers);
  }

  currentSocket = socket;
  return () => {
    clearTimeout(retryTimeoutId);
    socket.disconnect();
    currentSocket = null;
    useSocketStore.setState({status: 'connecting'});
  };
}

/** Resolves with the acknowledgement's data. While disconnected it rejects at once: nothing is queued. */
export async function emitEvent<Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name],
): Promise<ClientEventResults[Name]> {
  const socket = currentSocket;
  if (!socket?.connected) {
    throw new ApiError('network_error', `Cannot emit ${name}: the socket is disconnected`);
  }
  const acknowledgement = await socket.emitWithAck<string>(name, payload).catch(error => {
    // After a change of network, this reconnects sooner than the heartbeat's timeout would.
    if (socket.connected) {
      socket.io.engine.close();
    }
    throw new ApiError('network_error', `No acknowledgement of ${name}: ${error}`);
  });

  if (acknowledgement.error) {
    const {code, message} = zErrorResponse.parse(acknowledgement.error);
    if (code === 'unauthorized') {
      await endRevokedSession();
    }
    throw new ApiError(code, message);
  }
  return zClientEventResults.shape[name].parse(acknowledgement.data) as ClientEventResults[Name];
}

/** For an event that the next one supersedes, so that its failure needs no handling. */
export function emitTransientEvent<Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name],
): void {
  emitEvent(name, payload).catch(() => undefined);
}
