/** Each literal is what a release wrote to devices. Every later release must read it. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import {useChatDraftStore} from '../chatDraftStore';
import {getDraft, useDraftStore} from '../draftStore';
import {useRecentSearchStore} from '../recentSearchStore';
import {restoreRevocations, useRevocationStore} from '../revocationStore';
import {getSession, restoreSession} from '../sessionStore';
import {useSettingsStore} from '../settingsStore';
import {findThreadDraft, useThreadDraftStore} from '../threadDraftStore';

function writeStoredState(name: string, version: number, state: object) {
  return AsyncStorage.setItem(name, JSON.stringify({version, state}));
}

it('reads version 1 of the session', async () => {
  await writeStoredState('session', 1, {session: {token: 'token', userId: 'user'}});

  await restoreSession(AsyncStorage);

  expect(getSession()).toEqual({token: 'token', userId: 'user'});
});

it('reads version 1 of the settings', async () => {
  const settings = {themePreference: 'dark', hasAskedForNotifications: true};
  await writeStoredState('settings', 1, settings);

  await useSettingsStore.persist.rehydrate();

  expect(useSettingsStore.getState()).toEqual({...settings, language: null});
});

it('reads version 2 of the settings', async () => {
  const settings = {themePreference: 'dark', hasAskedForNotifications: true, language: 'ar'};
  await writeStoredState('settings', 2, settings);

  await useSettingsStore.persist.rehydrate();

  expect(useSettingsStore.getState()).toEqual(settings);
});

it('reads version 1 of the drafts', async () => {
  const draft = {
    content: {
      caption: 'Yoke',
      hobbyId: 1,
      media: [{fileName: 'a.jpg', byteSize: 10, altText: 'Stars', video: null}],
    },
    submission: {idempotencyKey: 'key', mediaKeyByFileName: {'a.jpg': 'media'}, stage: 'sent'},
  };
  await writeStoredState('drafts', 1, {draftByUserId: {user: draft}});

  await useDraftStore.persist.rehydrate();

  expect(getDraft('user')).toMatchObject(draft);
});

it('reads version 2 of the drafts', async () => {
  const draft = {
    content: {caption: 'Yoke', hobbyId: 1, projectId: 'project', productId: 'product', media: []},
    submission: {idempotencyKey: 'key', mediaKeyByFileName: {}, stage: 'unsent'},
  };
  await writeStoredState('drafts', 2, {draftByUserId: {user: draft}});

  await useDraftStore.persist.rehydrate();

  expect(getDraft('user')).toEqual(draft);
});

it('reads version 1 of the recent searches', async () => {
  await writeStoredState('recentSearches', 1, {searchesByUserId: {user: ['#wip']}});

  await useRecentSearchStore.persist.rehydrate();

  expect(useRecentSearchStore.getState().searchesByUserId.user).toEqual(['#wip']);
});

it('reads version 1 of the chat drafts', async () => {
  const photo = {uri: 'file:///a.jpg', byteSize: 10, mediaKey: 'media'};
  const unsentMessage = {
    idempotencyKey: 'key',
    text: 'Hi',
    photo,
    createdAt: '2027-01-01T12:00:00Z',
  };
  const state = {
    draftByKey: {'user:conversation': {text: 'Typed', unsentMessages: [unsentMessage]}},
  };
  await writeStoredState('chatDrafts', 1, state);

  await useChatDraftStore.persist.rehydrate();

  expect(useChatDraftStore.getState()).toEqual(state);
});

it('reads version 1 of the thread drafts', async () => {
  const draft = {
    userId: 'user',
    channelId: 'channel',
    title: 'Crawling glaze',
    body: 'Cone 6',
    idempotencyKey: 'key',
  };
  await writeStoredState('threadDrafts', 1, {drafts: [draft]});

  await useThreadDraftStore.persist.rehydrate();

  expect(findThreadDraft('user', 'channel')).toEqual({...draft, photos: []});
});

it('reads version 2 of the thread drafts', async () => {
  const draft = {
    userId: 'user',
    channelId: 'channel',
    title: 'Crawling glaze',
    body: 'Cone 6',
    photos: [{fileName: 'a.jpg', byteSize: 10, altText: 'Rim', video: null}],
    idempotencyKey: 'key',
  };
  await writeStoredState('threadDrafts', 2, {drafts: [draft]});

  await useThreadDraftStore.persist.rehydrate();

  expect(findThreadDraft('user', 'channel')).toEqual(draft);
});

it('reads version 1 of the revocations', async () => {
  await writeStoredState('revocations', 1, {tokens: ['token']});

  await restoreRevocations(AsyncStorage);

  expect(useRevocationStore.getState().tokens).toEqual(['token']);
});
