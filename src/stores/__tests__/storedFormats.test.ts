/** Each literal is what a release wrote to devices. Every later release must read it. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import {getDraft, useDraftStore} from '../draftStore';
import {getSession, restoreSession} from '../sessionStore';
import {useSettingsStore} from '../settingsStore';

function writeStoredState(name: string, version: number, state: object) {
  return AsyncStorage.setItem(name, JSON.stringify({version, state}));
}

it('reads version 1 of the session', async () => {
  await writeStoredState('session', 1, {session: {token: 'token', userId: 'user'}});

  await restoreSession(AsyncStorage);

  expect(getSession()).toEqual({token: 'token', userId: 'user'});
});

it('reads version 1 of the settings', async () => {
  await writeStoredState('settings', 1, {themePreference: 'dark'});

  await useSettingsStore.persist.rehydrate();

  expect(useSettingsStore.getState().themePreference).toBe('dark');
});

it('reads version 1 of the drafts', async () => {
  const draft = {
    content: {
      caption: 'Yoke',
      hobbyId: 1,
      photos: [{fileName: 'a.jpg', byteSize: 10, altText: 'Stars'}],
    },
    submission: {idempotencyKey: 'key', mediaKeyByFileName: {'a.jpg': 'media'}, sentContent: null},
  };
  await writeStoredState('drafts', 1, {draftByUserId: {user: draft}});

  await useDraftStore.persist.rehydrate();

  expect(getDraft('user')).toMatchObject(draft);
});
