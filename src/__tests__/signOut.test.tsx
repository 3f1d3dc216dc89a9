import {act, screen} from '@testing-library/react-native';

import {signOutLocally} from '../api/signOut';
import {startSession} from '../stores/sessionStore';
import {apiMock, createPendingResponse} from './support/apiMock';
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
