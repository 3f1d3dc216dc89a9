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

export function getBubble(page: Page, text: string) {
  return page.getByRole('listitem').filter({hasText: text});
}

/** Lets a test drop the page's socket while HTTP keeps working. Call it before the app loads. */
export async function interceptSocket(page: Page) {
  let isBlocked = false;
  let currentRoute: WebSocketRoute;
  await page.routeWebSocket(/socket\.io/, route => {
    currentRoute = route;
    return isBlocked ? route.close() : route.connectToServer();
  });

  return {
    dropConnection: () => {
      isBlocked = true;
      return currentRoute.close();
    },
    allowConnection: () => {
      isBlocked = false;
    },
  };
}
