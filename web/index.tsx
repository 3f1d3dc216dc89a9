/** Entry point of the web and desktop release. */

import {registerRootComponent} from 'expo';

import {App} from '../src/App';
import {registerEmojiFont} from './emojiFont';
import {LocaleRoot} from './LocaleRoot';
import {browserServices} from './services';

// scripts/buildWeb.ts fills this in. Metro would keep an inlined variable in its cache.
const apiBaseUrl =
  document.querySelector<HTMLMetaElement>('meta[name=api-base-url]')?.content ?? '';

registerEmojiFont();
registerRootComponent(() => (
  <LocaleRoot>
    <App apiBaseUrl={apiBaseUrl} services={browserServices} />
  </LocaleRoot>
));

// It is undefined without HTTPS.
navigator.serviceWorker?.register('/service-worker.js');

// Tabs share one stored session, so a sign-in or sign-out in another tab applies to this one too.
addEventListener('storage', ({key}) => key === 'session' && location.reload());
