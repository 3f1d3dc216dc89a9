import {randomUUID} from 'node:crypto';

import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {
  apiMock,
  createPendingResponse,
  listRequestBodies,
} from '../../../__tests__/support/apiMock';
import {buildAccount, buildPage} from '../../../__tests__/support/builders';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';
import type {ThreadResponse} from '../../../api/generated';
import {useThreadDraftStore} from '../../../stores/threadDraftStore';

const ACCOUNT = buildAccount();
const THREAD: ThreadResponse = {
  id: randomUUID(),
  channelId: randomUUID(),
  channelName: 'Glaze chemistry',
  author: ACCOUNT,
  title: 'Crawling glaze',
  body: '',
  mentions: {},
  media: [],
  pinned: false,
  locked: false,
  replyCount: 0,
  isEdited: false,
  status: 'published',
  moderationState: 'visible',
  canModerate: false,
  canRemove: true,
  lastActivityAt: '2027-01-01T12:00:00Z',
  createdAt: '2027-01-01T12:00:00Z',
};
const THREADS_PATH = `/channels/${THREAD.channelId}/threads`;

async function renderDraftWithPhoto() {
  const services = await renderApp(`channels/${THREAD.channelId}/threads/new`);
  services.mediaPicker.pickPhotos.mockResolvedValue({status: 'picked', items: ['file:///a']});
  await userEvent.paste(screen.getByLabelText('Title'), THREAD.title);
  await pressButton(/Add photos/);
  await screen.findByRole('button', {name: 'Remove photo 1', disabled: false});
  return services;
}

async function renderThreadMenu() {
  apiMock.onGet(`/threads/${THREAD.id}/comments`).reply(200, buildPage([]));
  apiMock.onGet(`/threads/${THREAD.id}`).reply(200, THREAD);
  await renderApp(`threads/${THREAD.id}`, ACCOUNT);
  await pressButton('Thread options');
}

async function submitWithoutResponse() {
  apiMock.onPost(THREADS_PATH).networkError();
  await pressButton('Post thread');
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

function countIdempotencyKeys() {
  const keys = listRequestBodies(THREADS_PATH).map(body => body.idempotencyKey);
  return {requestCount: keys.length, keyCount: new Set(keys).size};
}

beforeEach(() => {
  apiMock
    .onPost('/media/upload-url')
    .reply(200, {key: 'key', uploadUrl: 'http://localhost/upload'});
});

it('retries an unchanged thread with the same idempotency key', async () => {
  await renderDraftWithPhoto();
  await submitWithoutResponse();

  await submitWithoutResponse();

  expect(countIdempotencyKeys()).toEqual({requestCount: 2, keyCount: 1});
});

it('renews the idempotency key after a photo is removed', async () => {
  await renderDraftWithPhoto();
  await submitWithoutResponse();

  await pressButton('Remove photo 1');
  await submitWithoutResponse();

  expect(countIdempotencyKeys()).toEqual({requestCount: 2, keyCount: 2});
});

it('does not offer to discard a thread while it is being posted', async () => {
  apiMock.onPost(THREADS_PATH).reply(createPendingResponse);
  await renderDraftWithPhoto();
  await pressButton('Post thread');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await pressButton('Back');

  expect(await screen.findByText('Finishing your post')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Discard'})).toBeNull();
});

it('deletes the photo file of a discarded draft', async () => {
  const {fileStore} = await renderDraftWithPhoto();
  const [[, fileName]] = fileStore.saveFile.mock.calls;

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(fileStore.deleteFile).toHaveBeenCalledWith(fileName));
});

it('deletes the photo file of a posted thread', async () => {
  apiMock.onPost(THREADS_PATH).reply(200, THREAD);
  const {fileStore} = await renderDraftWithPhoto();

  await pressButton('Post thread');

  await waitFor(() => expect(fileStore.deleteFile).toHaveBeenCalledTimes(1));
});

it('cancels an upload when the editor is left', async () => {
  const {fileUploader} = await renderDraftWithPhoto();
  fileUploader.uploadFile.mockImplementation(createPendingResponse);
  await pressButton('Post thread');

  await pressButton('Back');
  await pressButton('Keep draft');

  await waitFor(() => expect(fileUploader.uploadFile.mock.calls[0][0].signal.aborted).toBe(true));
});

it('shows no error for an upload that leaving has cancelled', async () => {
  const {fileUploader} = await renderDraftWithPhoto();
  fileUploader.uploadFile.mockImplementation(
    ({signal}) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await pressButton('Post thread');

  await pressButton('Back');
  await pressButton('Keep draft');
  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.queryByText(/The upload didn’t finish/)).toBeNull();
});

it('deletes a photo whose import ends after the draft was discarded', async () => {
  const {imageResizer, fileStore} = await renderDraftWithPhoto();
  imageResizer.resizeImage.mockImplementation(
    uri => new Promise(resolve => setTimeout(resolve, 10_000, {uri, byteSize: 1})),
  );
  await pressButton(/Add photos/);

  await pressButton('Back');
  await pressButton('Discard');
  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(fileStore.deleteFile).toHaveBeenCalledWith(fileStore.saveFile.mock.calls[1][1]);
});

it('does not restore a discarded draft when an import ends during the closing animation', async () => {
  const {imageResizer, fileStore} = await renderDraftWithPhoto();
  let finishImport;
  imageResizer.resizeImage.mockReturnValue(new Promise(resolve => (finishImport = resolve)));
  await pressButton(/Add photos/);

  await pressButton('Back');
  await pressButton('Discard');
  await waitFor(() => expect(fileStore.deleteFile).toHaveBeenCalled(), {interval: 1});
  await act(async () => finishImport({uri: 'file:///b', byteSize: 1}));

  expect(useThreadDraftStore.getState().drafts).toEqual([]);
});

it('warns that leaving an empty editor loses the photo being imported', async () => {
  const {mediaPicker} = await renderApp(`channels/${THREAD.channelId}/threads/new`);
  mediaPicker.pickPhotos.mockImplementation(createPendingResponse);
  await pressButton(/Add photos/);

  await pressButton('Back');

  expect(await screen.findByText(/you’ll lose what is still being added/)).toBeOnTheScreen();
});

it('closes the exit confirmation when a notification opens another screen', async () => {
  const {localNotifications} = await renderDraftWithPhoto();
  await pressButton('Back');
  await screen.findByRole('button', {name: 'Discard'});

  const [pressNotification] = localNotifications.onPress.mock.lastCall;
  act(() => pressNotification('bobbin://settings'));

  await waitFor(() => expect(screen.queryByRole('button', {name: 'Discard'})).toBeNull());
});

it('does not edit the cached thread when the current one cannot be loaded', async () => {
  await renderThreadMenu();
  apiMock.onGet(`/threads/${THREAD.id}`).reply(500);

  await pressButton('Edit thread');

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

it('edits the current title instead of the cached one', async () => {
  await renderThreadMenu();
  apiMock.onGet(`/threads/${THREAD.id}`).reply(200, {...THREAD, title: 'Edited elsewhere'});

  await pressButton('Edit thread');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Edited elsewhere');
});
