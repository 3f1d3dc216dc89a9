import './i18n';

import {loadAsync as loadFonts} from 'expo-font';
import {type PropsWithChildren, useEffect, useState} from 'react';

import {monitorConnection} from './api/connection';
import {configureHttpClient} from './api/httpClient';
import {AppProviders} from './context/AppProviders';
import {applyLanguageSetting} from './i18n/languages';
import {RootNavigator} from './navigation/RootNavigator';
import type {Services} from './services/types';
import {useChatDraftStore} from './stores/chatDraftStore';
import {useDraftStore} from './stores/draftStore';
import {restoreRevocations} from './stores/revocationStore';
import {restoreSession} from './stores/sessionStore';
import {useSettingsStore} from './stores/settingsStore';
import {useThreadDraftStore} from './stores/threadDraftStore';
import {FONT_SOURCES} from './theme/typography';

interface AppProps extends PropsWithChildren {
  apiBaseUrl: string;
  services: Services;
}

async function initializeApp(apiBaseUrl: string, services: Services): Promise<void> {
  configureHttpClient(apiBaseUrl);
  monitorConnection(apiBaseUrl);
  // Each of these has a usable default, so a failure does not stop the app.
  await Promise.allSettled([
    loadFonts(FONT_SOURCES),
    restoreSession(services.secureStorage),
    restoreRevocations(services.secureStorage),
    Promise.resolve(useSettingsStore.persist.rehydrate()).then(() =>
      applyLanguageSetting(services.restartApp),
    ),
    useDraftStore.persist.rehydrate(),
    useChatDraftStore.persist.rehydrate(),
    useThreadDraftStore.persist.rehydrate(),
  ]);
}

/** The app. `children` are rendered above the screens, inside every provider. */
export function App({apiBaseUrl, services, children}: AppProps) {
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    initializeApp(apiBaseUrl, services).then(() => setIsInitialized(true));
  }, [apiBaseUrl, services]);

  return isInitialized ? (
    <AppProviders services={services}>
      <RootNavigator />
      {children}
    </AppProviders>
  ) : null;
}
