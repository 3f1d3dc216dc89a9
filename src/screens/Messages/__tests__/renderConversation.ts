import {screen} from '@testing-library/react-native';

import {apiMock} from '../../../__tests__/support/apiMock';
import {buildPage} from '../../../__tests__/support/builders';
import {setSocketConnected} from '../../../__tests__/support/fakeSocket';
import {renderApp} from '../../../__tests__/support/renderApp';
import {ACCOUNT, CONVERSATION} from './conversationFixture';

export const CONVERSATION_PATH = `/conversations/${CONVERSATION.id}`;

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
