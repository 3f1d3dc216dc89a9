import {randomUUID} from 'node:crypto';

import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';

import {apiMock, buildErrorBody} from '../../../__tests__/support/apiMock';
import {listEmittedPayloads, receiveEvent} from '../../../__tests__/support/fakeSocket';
import {buildMessage, CONVERSATION, OTHER_MEMBER} from './conversationFixture';
import {CONVERSATION_PATH, renderConversation} from './renderConversation';

const TYPING_EVENT = {conversationId: CONVERSATION.id, userId: OTHER_MEMBER.id};

async function receiveMessageInBackground() {
  await act(async () => focusManager.setFocused(false));
  await receiveEvent('message:new', buildMessage());
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

it('hides the typing indicator when no further event arrives', async () => {
  await renderConversation();
  await receiveEvent('typing', TYPING_EVENT);
  expect(screen.getByText('typing…')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.queryByText('typing…')).toBeNull();
});

it('marks a message as read while the conversation is showing', async () => {
  await renderConversation();

  await receiveEvent('message:new', buildMessage({sequence: 7}));

  await waitFor(() =>
    expect(listEmittedPayloads('conversation:read')).toEqual([
      {conversationId: CONVERSATION.id, sequence: 7},
    ]),
  );
});

it('marks nothing as read while the app is in the background', async () => {
  await renderConversation();

  await receiveMessageInBackground();

  expect(listEmittedPayloads('conversation:read')).toEqual([]);
});

it('shows a notification while the app is in the background', async () => {
  const {localNotifications} = await renderConversation();

  await receiveMessageInBackground();

  expect(localNotifications.showNotification).toHaveBeenCalledWith({
    id: CONVERSATION.id,
    title: 'Ingrid Solheim',
    body: 'Heel turned',
    url: `bobbin://conversations/${CONVERSATION.id}`,
  });
});

it('shows no notification for a muted conversation', async () => {
  const {localNotifications} = await renderConversation();
  apiMock.onGet(CONVERSATION_PATH).reply(200, {...CONVERSATION, isMuted: true});

  await receiveMessageInBackground();

  expect(localNotifications.showNotification).not.toHaveBeenCalled();
});

it('shows a post that the reader may not see as unavailable', async () => {
  const postId = randomUUID();
  apiMock.onGet(`/posts/${postId}`).reply(404, buildErrorBody('not_found'));

  await renderConversation([buildMessage({postId})]);

  expect(await screen.findByText('This post isn’t available.')).toBeOnTheScreen();
});

it('signs out when the handshake refuses the token', async () => {
  await renderConversation();

  await receiveEvent('connect_error', new Error('unauthorized'));

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});
