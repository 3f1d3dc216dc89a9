import {App} from '../src/App';
import type {Services} from '../src/services/types';
import {TestLogins} from './TestLogins';

const API_BASE_URL = `http://localhost:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8000}`;

export function DevApp({services}: {services: Services}) {
  return (
    <App apiBaseUrl={API_BASE_URL} services={services}>
      <TestLogins apiBaseUrl={API_BASE_URL} />
    </App>
  );
}
