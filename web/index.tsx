/** Entry point of the web and desktop release. */

import {registerRootComponent} from 'expo';

import {App} from '../src/App';
import {applyLanguageSetting} from '../src/i18n/languages';
import {useChatDraftStore} from '../src/stores/chatDraftStore';
import {useDraftStore} from '../src/stores/draftStore';
import {useRecentSearchStore} from '../src/stores/recentSearchStore';
import {useSettingsStore} from '../src/stores/settingsStore';
import {useThreadDraftStore} from '../src/stores/threadDraftStore';
import {registerFallbackFonts} from './fallbackFonts';
import {LocaleRoot} from './LocaleRoot';
import {browserServices} from './services';

const SHARED_STORES = [
  useChatDraftStore,
  useDraftStore,
  useRecentSearchStore,
  useSettingsStore,
  useThreadDraftStore,
];

// scripts/buildWeb.ts fills this in. Metro would keep an inlined variable in its cache.
const apiBaseUrl =
  document.querySelector<HTMLMetaElement>('meta[name=api-base-url]')?.content ?? '';

registerFallbackFonts();
registerRootComponent(() => (
  <LocaleRoot>
    <App apiBaseUrl={apiBaseUrl} services={browserServices} />
  </LocaleRoot>
));

// It is undefined without HTTPS.
navigator.serviceWorker?.register('/service-worker.js');

// Tabs share their storage. Without this, two would publish different posts under one idempotency key.
addEventListener('storage', async ({key}) => {
  // The key is null when the whole storage is cleared.
  if (key === 'session' || key === null) {
    location.reload();
  }
  await SHARED_STORES.find(store => store.persist.getOptions().name === key)?.persist.rehydrate();
  if (key === 'settings') {
    await applyLanguageSetting(browserServices.restartApp);
  }
});
