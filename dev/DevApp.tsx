import {useState} from 'react';

import {App} from '../src/App';
import type {Services} from '../src/services/types';
import {createFakePushService} from './fakePushService';
import {fakeStoreBilling} from './fakeStoreBilling';
import {TestLogins} from './TestLogins';

export function DevApp({apiBaseUrl, services}: {apiBaseUrl: string; services: Services}) {
  const [devServices] = useState(() => ({
    ...services,
    pushService: createFakePushService(apiBaseUrl),
    storeBilling: fakeStoreBilling,
  }));

  return (
    <App apiBaseUrl={apiBaseUrl} services={devServices}>
      <TestLogins apiBaseUrl={apiBaseUrl} />
    </App>
  );
}
