import {act, screen} from '@testing-library/react-native';

import {
  apiMock,
  createDelayedResponse,
  createPendingResponse,
} from '../../../__tests__/support/apiMock';
import {buildAccount, buildPage, buildPost} from '../../../__tests__/support/builders';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';
import * as dates from '../../../utils/dates';

async function renderFeedWithPost(overrides = {}) {
  const post = buildPost(overrides);
  apiMock.onGet('/feed').reply(200, buildPage([post]));
  await renderApp();
  return post;
}

it('shows a post once when two pages contain it', async () => {
  const repeatedPost = buildPost({caption: 'Repeated'});
  apiMock.onGet('/feed').reply(200, buildPage([repeatedPost], 'next'));
  apiMock
    .onGet('/feed?cursor=next')
    .reply(200, buildPage([repeatedPost, buildPost({caption: 'Last'})]));

  await renderApp();

  await screen.findByText('Last');
  expect(screen.getAllByText('Repeated')).toHaveLength(1);
});

it('loads again on Retry after an error', async () => {
  apiMock.onGet('/feed').reply(500);
  await renderApp();
  await screen.findByText('We’ve hit a snag');
  apiMock.onGet('/feed').reply(200, buildPage([buildPost({caption: 'Recovered'})]));

  await pressButton('Retry');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});

it('counts a like before the server answers', async () => {
  await renderFeedWithPost({likeCount: 4});
  apiMock.onPut(/like$/).reply(createPendingResponse);

  await pressButton('Like, 4 likes');

  expect(await screen.findByRole('button', {name: 'Unlike, 5 likes'})).toBeOnTheScreen();
});

it('rolls a like back when its request fails', async () => {
  await renderFeedWithPost({likeCount: 4});
  apiMock.onPut(/like$/).networkError();

  await pressButton('Like, 4 likes');

  await screen.findByText(/Check your connection/);
  expect(await screen.findByRole('button', {name: 'Like, 4 likes'})).toBeOnTheScreen();
});

it.each([
  ['processing', 'Processing'],
  ['hidden', 'Under review'],
  ['failed', 'Not posted'],
])('explains the status %s to the author', async (status, expectedTitle) => {
  await renderFeedWithPost({status});

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('updates a processing post once it is published', async () => {
  const post = await renderFeedWithPost({status: 'processing'});

  apiMock.onGet(`/posts/${post.id}`).reply(200, {...post, status: 'published'});

  expect(await screen.findByRole('button', {name: /^Like/})).toBeOnTheScreen();
});

it('returns to the confirmed state when a like and its reversal both fail', async () => {
  await renderFeedWithPost({likeCount: 4});
  apiMock.onAny(/like$/).reply(() => createDelayedResponse(2000, 500));
  await pressButton('Like, 4 likes');
  await pressButton('Unlike, 5 likes');

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.getByRole('button', {name: 'Like, 4 likes'})).toBeOnTheScreen();
});

it('shares the post’s public page', async () => {
  const post = buildPost();
  apiMock.onGet('/feed').reply(200, buildPage([post]));
  const {shareLink} = await renderApp();

  await pressButton('Share');
  await pressButton('Share a link');

  expect(shareLink).toHaveBeenCalledWith(expect.any(String), `/open/posts/${post.id}`);
});

it('re-renders only the liked card', async () => {
  const likedPost = buildPost({likeCount: 4, createdAt: '2027-01-02T12:00:00Z'});
  apiMock.onGet('/feed').reply(200, buildPage([buildPost(), likedPost, buildPost()]));
  apiMock.onPut(/like$/).reply(200, {likeCount: 5, isLiked: true});
  await renderApp();
  await screen.findByRole('button', {name: 'Like, 4 likes'});
  // Each card formats its own time when it renders.
  const formatAge = jest.spyOn(dates, 'formatAge');

  await pressButton('Like, 4 likes');

  expect(new Set(formatAge.mock.calls.flat())).toEqual(new Set([likedPost.createdAt]));
});

it('shows the cached feed before any response', async () => {
  const account = buildAccount();
  apiMock.onGet('/feed').reply(200, buildPage([buildPost({caption: 'Cached'})]));
  await renderApp('', account);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  screen.unmount();
  apiMock.reset();
  apiMock.onAny().reply(createPendingResponse);

  await renderApp('', account);

  expect(await screen.findByText('Cached')).toBeOnTheScreen();
});
