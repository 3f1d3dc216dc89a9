import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, userEvent} from '@testing-library/react-native';

import * as forms from '../utils/forms';
import {apiMock, createDelayedResponse} from './support/apiMock';
import {buildAccount, buildPage, buildPost} from './support/builders';
import {pressButton, renderApp} from './support/renderApp';

const FEED_PAGE = buildPage([buildPost({caption: 'Yoke finished'})]);

let consoleSpies: jest.SpyInstance[];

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
  apiMock.onGet('/feed').reply(() => createDelayedResponse(1000, 200, FEED_PAGE));
  await renderApp('', account);
}

async function renderWithFeedTimeout() {
  apiMock
    .onGet('/feed')
    .reply(
      ({timeout}) => new Promise((_, reject) => setTimeout(reject, timeout, new Error('Timeout'))),
    );
  await renderApp();
}

/** For a test that causes an error which React or TanStack Query logs. */
function muteConsole(method: 'error' | 'warn') {
  consoleSpies.push(jest.spyOn(console, method).mockImplementation());
}

beforeEach(() => {
  consoleSpies = [];
  apiMock.onGet('/feed').reply(200, FEED_PAGE);
});

afterEach(() => consoleSpies.forEach(spy => spy.mockRestore()));

it('shows progress during a slow request', async () => {
  await renderWithFeedTimeout();

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('offers Retry once a request and its automatic retry have timed out', async () => {
  await renderWithFeedTimeout();

  await act(() => jest.advanceTimersByTimeAsync(32_000));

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
  muteConsole('error');
  muteConsole('warn');

  await reopenWithCorruptCache(json => json.slice(0, -10));

  expect(await screen.findByText('Yoke finished')).toBeOnTheScreen();
});

it('recovers from cached data that cannot be rendered', async () => {
  muteConsole('error');
  await reopenWithCorruptCache(json => json.replace('"media":[]', '"media":null'));

  await pressButton('Retry');

  expect(await screen.findByText('Yoke finished')).toBeOnTheScreen();
});

it('keeps the draft through a render error', async () => {
  muteConsole('error');
  await renderApp('compose');
  await userEvent.paste(screen.getByLabelText('Caption'), 'Sleeves next');
  const getFieldError = jest.spyOn(forms, 'getFieldError').mockImplementation(() => {
    throw new Error('Render error');
  });
  await pressButton('Post');
  await screen.findByText('We’ve hit a snag');
  getFieldError.mockRestore();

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
