import {randomUUID} from 'node:crypto';

import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';

import {apiMock} from '../../../__tests__/support/apiMock';
import {buildAccount, buildPost, buildUser} from '../../../__tests__/support/builders';
import {createFakeServices} from '../../../__tests__/support/fakeServices';
import {receiveEvent} from '../../../__tests__/support/fakeSocket';
import {renderApp} from '../../../__tests__/support/renderApp';

const POST = buildPost({caption: 'Linked post'});
const LIKE_ITEM = {
  id: randomUUID(),
  type: 'like',
  category: 'likes',
  actor: buildUser(),
  otherActorCount: 2,
  postId: POST.id,
  threadId: null,
  productId: null,
  tokenCount: null,
  order: null,
  commentId: null,
  excerpt: POST.caption,
  thumbnailUrl: null,
  isRead: false,
  createdAt: POST.createdAt,
};

async function emitActivity({isAppActive}: {isAppActive: boolean}) {
  await act(async () => focusManager.setFocused(isAppActive));
  await receiveEvent('activity:new', LIKE_ITEM);
}

it('shows a local notification while the app is in the background', async () => {
  const {localNotifications} = await renderApp();

  await emitActivity({isAppActive: false});

  expect(localNotifications.showNotification).toHaveBeenCalledWith({
    id: LIKE_ITEM.id,
    title: 'Ingrid Solheim and 2 others liked your post',
    body: 'Linked post',
    url: `bobbin://posts/${POST.id}`,
  });
});

it('shows no local notification while the app is in use', async () => {
  const {localNotifications} = await renderApp();

  await emitActivity({isAppActive: true});

  expect(localNotifications.showNotification).not.toHaveBeenCalled();
});

it('updates only the badge when the permission is denied', async () => {
  const {localNotifications, permissions} = await renderApp();
  permissions.checkNotificationPermission.mockResolvedValue('blocked');
  apiMock.onGet('/activity/unread-count').reply(200, {unreadCount: 1});

  await emitActivity({isAppActive: false});

  expect(await screen.findByRole('button', {name: 'Inbox, 1 new'})).toBeOnTheScreen();
  expect(localNotifications.showNotification).not.toHaveBeenCalled();
});

it('opens the subject of the notification that started the app', async () => {
  const services = createFakeServices();
  services.localNotifications.getLaunchUrl.mockResolvedValue(`bobbin://posts/${POST.id}`);
  apiMock.onGet(`/posts/${POST.id}`).reply(200, POST);

  await renderApp('', buildAccount(), services);

  expect(await screen.findByText('Linked post')).toBeOnTheScreen();
});

it('registers the device’s push token with the push service', async () => {
  const pushService = {register: jest.fn(), onMessage: jest.fn()};
  apiMock.onPut('/me/device/push').reply(200, {pushToken: 'push-token'});

  await renderApp('', buildAccount(), {...createFakeServices(), pushService});

  await waitFor(() => expect(pushService.register).toHaveBeenCalledWith('push-token'));
});
