import {randomUUID} from 'node:crypto';

import {screen} from '@testing-library/react-native';

import {apiMock} from '../../../__tests__/support/apiMock';
import {buildAccount, buildPage, buildUser} from '../../../__tests__/support/builders';
import {setSocketConnected} from '../../../__tests__/support/fakeSocket';
import {renderApp} from '../../../__tests__/support/renderApp';

export const ACCOUNT = buildAccount();
export const OTHER_MEMBER = buildUser();
export const CONVERSATION = {
  id: randomUUID(),
  isGroup: false,
  title: OTHER_MEMBER.displayName,
  previewMembers: [OTHER_MEMBER],
  isMuted: false,
  ownerId: null,
  members: [ACCOUNT, OTHER_MEMBER].map(member => ({...member, readSequence: 0})),
  canSend: true,
};
export const CONVERSATION_PATH = `/conversations/${CONVERSATION.id}`;

export function buildMessage(overrides = {}) {
  return {
    id: randomUUID(),
    conversationId: CONVERSATION.id,
    sequence: 1,
    type: 'content',
    isHidden: false,
    sender: OTHER_MEMBER,
    text: 'Heel turned',
    imageStatus: null,
    image: null,
    postId: null,
    productId: null,
    targetName: null,
    idempotencyKey: randomUUID(),
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

export function setHistory(messages: object[]) {
  apiMock.onGet(`${CONVERSATION_PATH}/messages`).reply(200, buildPage(messages));
}

export async function renderConversation(messages: object[] = []) {
  apiMock.onGet(CONVERSATION_PATH).reply(200, CONVERSATION);
  setHistory(messages);
  const services = await renderApp(CONVERSATION_PATH.slice(1), ACCOUNT);
  await setSocketConnected(true);
  await screen.findByLabelText('Your message');
  return services;
}
