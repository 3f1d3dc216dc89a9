import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, userEvent} from '@testing-library/react-native';

import {signOutLocally} from '../api/signOut';
import {startSession} from '../stores/sessionStore';
import * as forms from '../utils/forms';
import {apiMock} from './support/apiMock';
import {buildAccount, buildPage, buildPost} from './support/builders';
import {pressButton, renderApp} from './support/renderApp';

const FEED_PAGE = buildPage([buildPost({caption: 'Yoke finished'})]);

/** Reopens the app after `corruptJson` has changed the stored JSON of each cached query. */
async function reopenWithCorruptCache(corruptJson: (json: string) => string) {
  const account = buildAccount();
  await renderApp('', account);
  await screen.findByText('Yoke finished');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  screen.unmount();
  for (const [key, json] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
    await AsyncStorage.setItem(key, key.startsWith('queries') ? corruptJson(json) : json);
  }
  apiMock
    .onGet('/feed')
    .reply(() => new Promise(resolve => setTimeout(resolve, 1000, [200, FEED_PAGE])));
  await renderApp('', account);
}

beforeEach(() => {
  apiMock.onGet('/feed').reply(200, FEED_PAGE);
  // React and TanStack Query log the errors that these tests cause.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

it('shows progress during a slow call, and Retry once it times out', async () => {
  apiMock
    .onGet('/feed')
    .reply(
      ({timeout}) => new Promise((_, reject) => setTimeout(reject, timeout, new Error('Timeout'))),
    );
  await renderApp();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(22_000));

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

it.each([['<html>Sign in to this network</html>'], [{items: [{id: 1}]}]])(
  'recovers from the malformed response %j',
  async body => {
    apiMock.onGet('/feed').reply(200, body);
    await renderApp();
    await screen.findByText('We’ve hit a snag');
    apiMock.onGet('/feed').reply(200, FEED_PAGE);

    await pressButton('Retry');

    expect(await screen.findByText('Yoke finished')).toBeOnTheScreen();
  },
);

it('discards a cache that is not JSON', async () => {
  await reopenWithCorruptCache(json => json.slice(0, -10));

  expect(await screen.findByText('Yoke finished')).toBeOnTheScreen();
});

it('recovers from cached data that cannot be rendered', async () => {
  await reopenWithCorruptCache(json => json.replace('"media":[]', '"media":null'));

  await pressButton('Retry');

  expect(await screen.findByText('Yoke finished')).toBeOnTheScreen();
});

it('keeps the draft through a render error', async () => {
  await renderApp('compose');
  await userEvent.paste(screen.getByLabelText('Caption'), 'Sleeves next');
  const failingFunction = jest.spyOn(forms, 'getFieldError').mockImplementation(() => {
    throw new Error('Render error');
  });
  await pressButton('Post');
  await screen.findByText('We’ve hit a snag');
  failingFunction.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('Sleeves next')).toBeOnTheScreen();
});

it('keeps the draft after a 500', async () => {
  apiMock.onPost('/posts').reply(500);
  await renderApp('compose?hobbyId=1');
  await userEvent.paste(screen.getByLabelText('Caption'), 'Sleeves next');

  await pressButton('Post');

  await screen.findByRole('button', {name: 'Retry'});
  expect(screen.getByText('Sleeves next')).toBeOnTheScreen();
});

it('shows the next account neither the feed nor the open menu of the previous one', async () => {
  await renderApp();
  await pressButton('Post options');
  const nextAccount = buildAccount();
  apiMock.onGet('/me').reply(200, nextAccount);
  apiMock.onGet('/feed').reply(() => new Promise(() => {}));

  await act(signOutLocally);
  await act(async () => startSession({token: 'next-token', userId: nextAccount.id}));
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(screen.queryByText(/Yoke finished|fjordknits/, {includeHiddenElements: true})).toBeNull();
});
