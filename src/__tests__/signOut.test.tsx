import {onlineManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';

import {signOut, signOutLocally} from '../api/signOut';
import {startSession} from '../stores/sessionStore';
import {apiMock, buildErrorBody, createPendingResponse} from './support/apiMock';
import {buildAccount, buildPage, buildPost} from './support/builders';
import {pressButton, renderApp} from './support/renderApp';

async function switchAccount() {
  const nextAccount = buildAccount();
  apiMock.onGet('/me').reply(200, nextAccount);
  apiMock.onGet('/feed').reply(createPendingResponse);
  await act(signOutLocally);
  await act(async () => startSession({token: 'next-token', userId: nextAccount.id}));
  await act(() => jest.advanceTimersByTimeAsync(2000));
}

beforeEach(() => {
  apiMock.onGet('/feed').reply(200, buildPage([buildPost({caption: 'Yoke finished'})]));
});

it('does not show the previous account’s feed to the next one', async () => {
  await renderApp();
  await screen.findByText('Yoke finished');

  await switchAccount();

  expect(screen.queryByText(/Yoke finished/, {includeHiddenElements: true})).toBeNull();
});

it('does not show the previous account’s open menu to the next one', async () => {
  await renderApp();
  await pressButton('Post options');
  await screen.findByText('Block @fjordknits');

  await switchAccount();

  expect(screen.queryByText(/fjordknits/, {includeHiddenElements: true})).toBeNull();
});

it('deletes downloaded files while signed out', async () => {
  const {deleteExportedFiles} = await renderApp('', null);

  expect(deleteExportedFiles).toHaveBeenCalled();
});

describe('after signing out offline', () => {
  async function signOutOffline() {
    const services = await renderApp();
    apiMock.onDelete().networkError();
    act(() => onlineManager.setOnline(false));
    await act(signOut);
    apiMock.resetHistory();
    return services;
  }

  async function restoreConnection() {
    act(() => onlineManager.setOnline(true));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  it('revokes the token once the server is reachable', async () => {
    await signOutOffline();

    await restoreConnection();

    expect(apiMock.history.delete[0].headers.Authorization).toBe('Bearer test-token');
  });

  it.each([
    [204, undefined, []],
    [401, buildErrorBody('unauthorized'), []],
    [500, undefined, ['test-token']],
  ])('stores the token only until it is revoked: status %d', async (status, body, tokens) => {
    const {secureStorage} = await signOutOffline();
    apiMock.onDelete().reply(status, body);

    await restoreConnection();

    const [, value] = secureStorage.setItem.mock.calls.findLast(([key]) => key === 'revocations');
    expect(JSON.parse(value).state).toEqual({tokens});
  });
});
