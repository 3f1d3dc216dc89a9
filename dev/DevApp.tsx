import {App} from '../src/App';
import type {Services} from '../src/services/types';
import {TestLogins} from './TestLogins';

export function DevApp({apiBaseUrl, services}: {apiBaseUrl: string; services: Services}) {
  return (
    <App apiBaseUrl={apiBaseUrl} services={services}>
      <TestLogins apiBaseUrl={apiBaseUrl} />
    </App>
  );
}
