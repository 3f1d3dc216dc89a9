import {randomUUID} from 'node:crypto';

import type {Page, WebSocketRoute} from '@playwright/test';
import {io} from 'socket.io-client';

import {openDirectConversation} from '../../src/api/generated';
import {API_BASE_URL, createMember, type Member} from './api';
import {getButton} from './app';

export async function createConversation() {
  const [sender, recipient] = await Promise.all([createMember('Chess'), createMember('Chess')]);
  const {data} = await openDirectConversation({
    client: sender.client,
    path: {userId: recipient.account.id},
  });
  return {sender, recipient, conversationId: data.id, path: `/conversations/${data.id}`};
}

/** Sends `texts` in one burst, on a socket of the test's own. */
export async function emitMessages({token}: Member, conversationId: string, texts: string[]) {
  const socket = io(API_BASE_URL, {transports: ['websocket'], auth: {token}, forceNew: true});
  await Promise.all(
    texts.map(text =>
      socket.emitWithAck('message:send', {conversationId, idempotencyKey: randomUUID(), text}),
    ),
  );
  socket.disconnect();
}

export async function sendText(page: Page, text: string) {
  await page.getByLabel('Your message').fill(text);
  await getButton(page, 'Send').click();
}

/** Lets a test drop the page's socket while HTTP keeps working. Call it before the app loads. */
export async function interceptSocket(page: Page) {
  let connectionPermission = Promise.resolve();
  let grantPermission: () => void;
  let currentRoute: WebSocketRoute;
  // Otherwise the fake push service would deliver what the socket misses.
  await page.route('**/dev/push/**', route => route.abort());
  await page.routeWebSocket(/socket\.io/, async route => {
    currentRoute = route;
    // A route that closes before it opens emits no error, so the client would wait for its timeout.
    await connectionPermission;
    route.connectToServer();
  });

  return {
    dropConnection: () => {
      connectionPermission = new Promise(resolve => (grantPermission = resolve));
      return currentRoute.close();
    },
    allowConnection: () => grantPermission(),
  };
}
