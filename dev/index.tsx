/** Entry point of the browser preview and the end-to-end tests. */
import {registerRootComponent} from 'expo';

import {registerFallbackFonts} from '../web/fallbackFonts';
import {LocaleRoot} from '../web/LocaleRoot';
import {browserServices} from '../web/services';
import {DevApp} from './DevApp';

// scripts/environment.ts puts each API on the port before its app.
const apiBaseUrl = `http://localhost:${Number(location.port) - 1}`;

registerFallbackFonts();
registerRootComponent(() => (
  <LocaleRoot>
    <DevApp apiBaseUrl={apiBaseUrl} services={browserServices} />
  </LocaleRoot>
));
