import {onlineManager} from '@tanstack/react-query';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {apiMock, buildErrorBody, listRequestBodies} from '../../../__tests__/support/apiMock';
import {buildAccount, buildHobby, buildPage, buildPost} from '../../../__tests__/support/builders';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';
import {getDraft, saveDraftContent} from '../../../stores/draftStore';
import {getSession} from '../../../stores/sessionStore';

function writeCaption(caption: string) {
  return userEvent.paste(screen.getByLabelText('Caption'), caption);
}

async function renderWithTwoPhotos() {
  const services = await renderApp('compose?hobbyId=1');
  services.mediaPicker.pickPhotos.mockResolvedValue({
    status: 'picked',
    items: ['file:///a', 'file:///b'],
  });
  await pressButton('Open photo library');
  await screen.findByText('2 of 10 photos');
  return services;
}

beforeEach(() => {
  const post = buildPost({caption: 'Just published'});
  apiMock.onGet('/feed').reply(200, buildPage([]));
  apiMock
    .onPost('/media/upload-url')
    .reply(200, {key: 'key', uploadUrl: 'http://localhost/upload'});
  apiMock.onPost('/posts').reply(200, post);
  apiMock.onGet(/^\/posts\//).reply(200, post);
});

it.each([
  [2199, false],
  [2200, true],
])('with %d letters and one emoji, Post has disabled=%s', async (letterCount, disabled) => {
  await renderApp('compose');

  await writeCaption('a'.repeat(letterCount) + '👩🏽‍🎨');

  expect(screen.getByRole('button', {name: 'Post', disabled})).toBeOnTheScreen();
});

it('posts in the member’s only hobby by default', async () => {
  await renderApp('compose', buildAccount({hobbies: [buildHobby(7)]}));
  await writeCaption('Yoke finished');

  await pressButton('Post');

  await waitFor(() => expect(listRequestBodies('/posts')).toMatchObject([{hobbyId: 7}]));
});

it('requires a hobby from a member who has several', async () => {
  await renderApp('compose', buildAccount({hobbies: [buildHobby(1), buildHobby(2)]}));
  await writeCaption('Yoke finished');

  await pressButton('Post');

  expect(await screen.findByRole('alert', {name: /Choose a hobby/})).toBeOnTheScreen();
});

it('disables Post while offline', async () => {
  await renderWithTwoPhotos();

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByRole('button', {name: 'Post'})).toBeDisabled();
});

it('leads to Settings when photo access is denied', async () => {
  const services = await renderApp('compose');
  services.mediaPicker.pickPhotos.mockResolvedValue({status: 'permissionDenied'});

  await pressButton('Open photo library');
  await pressButton('Open Settings');

  await waitFor(() => expect(services.openAppSettings).toHaveBeenCalled());
});

it('keeps the readable photos when one is damaged', async () => {
  const {imageResizer} = await renderWithTwoPhotos();
  imageResizer.resizeImage.mockRejectedValueOnce(new Error('Cannot decode'));

  await pressButton('Open photo library');

  await screen.findByText(/We couldn’t open one photo/);
  expect(screen.getByText('3 of 10 photos')).toBeOnTheScreen();
});

it('deletes the file of a removed photo', async () => {
  const {fileStore} = await renderWithTwoPhotos();
  const [, secondFileName] = fileStore.saveFile.mock.lastCall;

  await pressButton('Remove photo 2');

  expect(fileStore.deleteFile.mock.calls).toEqual([[secondFileName]]);
});

it('shows the progress across all photos', async () => {
  const {fileUploader} = await renderWithTwoPhotos();
  fileUploader.uploadFile.mockResolvedValueOnce(undefined);
  fileUploader.uploadFile.mockImplementationOnce(
    ({onProgress}) => new Promise(() => onProgress(0.5)),
  );

  await pressButton('Post');

  expect(
    await screen.findByRole('progressbar', {name: 'Uploading photo 2 of 2'}),
  ).toHaveAccessibilityValue({now: 75});
});

it('repeats only the failed upload on Retry', async () => {
  const {fileUploader} = await renderWithTwoPhotos();
  fileUploader.uploadFile
    .mockResolvedValueOnce(undefined)
    .mockRejectedValueOnce(new Error('Connection lost'));
  await pressButton('Post');

  await pressButton('Retry');

  await screen.findByText('Just published');
  expect(fileUploader.uploadFile).toHaveBeenCalledTimes(3);
});

it('uploads again when the earlier uploads have expired', async () => {
  const {fileUploader} = await renderWithTwoPhotos();
  const respond = jest
    .fn(() => [200, buildPost()])
    .mockReturnValueOnce([422, buildErrorBody('upload_not_found')]);
  apiMock.onPost('/posts').reply(respond);

  await pressButton('Post');

  await screen.findByText('Just published');
  expect(fileUploader.uploadFile).toHaveBeenCalledTimes(4);
});

it('treats a created post as published when its status cannot be read', async () => {
  await renderWithTwoPhotos();
  apiMock.onGet(/^\/posts\//).networkError();

  await pressButton('Post');

  expect(await screen.findByText('Just published')).toBeOnTheScreen();
});

it('reuses the uploads when the draft is edited after a refusal', async () => {
  const {fileUploader} = await renderWithTwoPhotos();
  apiMock.onPost('/posts').reply(429, buildErrorBody('rate_limited'));
  await pressButton('Post');
  await screen.findByRole('button', {name: 'Retry'});
  const item = {
    key: 'key',
    type: 'image',
    altText: '',
    image: null,
    video: null,
    status: 'ready',
    failureCode: null,
  };
  apiMock.onPost('/posts').reply(200, buildPost({caption: 'Edited', media: [item, item]}));

  await writeCaption('Edited');
  await pressButton('Retry');

  await screen.findByText('Just published');
  expect(fileUploader.uploadFile).toHaveBeenCalledTimes(2);
});

it.each([
  [{durationSeconds: 181, byteSize: 1}, /up to 3 minutes/],
  [{durationSeconds: 1, byteSize: 200 * 1024 * 1024 + 1}, /over 200 MB/],
])('refuses the video %j without storing it', async (video, expectedMessage) => {
  const {fileStore, mediaPicker} = await renderApp('compose');
  mediaPicker.pickVideo.mockResolvedValue({
    status: 'picked',
    items: [{uri: 'file:///a', ...video}],
  });

  await pressButton('Add a video');
  await pressButton('Choose a video');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(fileStore.saveFile).not.toHaveBeenCalled();
});

it('refuses a video beside photos', async () => {
  await renderWithTwoPhotos();

  await pressButton('Add a video');
  await pressButton('Choose a video');

  expect(await screen.findByText(/photos or one video/)).toBeOnTheScreen();
});

it('explains how to allow a denied camera', async () => {
  const {permissions} = await renderApp('compose');
  permissions.requestPermission.mockResolvedValue('blocked');

  await pressButton('Open camera');

  expect(await screen.findByText(/Turn on Camera for Bobbin in Settings/)).toBeOnTheScreen();
});

it('publishes the draft that it shows, although another tab has replaced the stored one', async () => {
  await renderApp('compose?hobbyId=1');
  await writeCaption('This tab');
  const {userId} = getSession();
  saveDraftContent(userId, {...getDraft(userId).content, caption: 'Other tab'});

  await pressButton('Post');

  await screen.findByText('Just published');
  expect(listRequestBodies('/posts')).toMatchObject([{caption: 'This tab'}]);
});
