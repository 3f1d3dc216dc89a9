import {EventEmitter} from 'node:events';

import {act} from '@testing-library/react-native';

/** Replaces a socket.io-client socket. It connects only when a test calls `setSocketConnected`. */
class FakeSocket extends EventEmitter {
  connected = false;
  sendBuffer = [];
  io = {engine: {close: jest.fn()}};
  disconnect = jest.fn();
  emitWithAck = jest.fn(async () => ({data: null}));
}

let currentSocket: FakeSocket;

export function createFakeSocket() {
  currentSocket = new FakeSocket();
  return currentSocket;
}

export function getFakeSocket() {
  return currentSocket;
}

export function receiveEvent(name: string, payload?: unknown) {
  return act(async () => currentSocket.emit(name, payload));
}

export function setSocketConnected(isConnected: boolean) {
  currentSocket.connected = isConnected;
  return receiveEvent(isConnected ? 'connect' : 'disconnect');
}

export function listEmittedPayloads(name: string) {
  return currentSocket.emitWithAck.mock.calls
    .filter(([eventName]) => eventName === name)
    .map(([, payload]) => payload);
}
