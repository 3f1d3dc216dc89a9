import {existsSync} from 'node:fs';

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

/** Keeps the Expo CLI from contacting Expo's services. */
export const EXPO_ENVIRONMENT = {EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1'};

// One variable moves all five ports, so that several checkouts can run side by side.
export const API_PORT = Number(process.env.API_PORT || 8000);
export const PREVIEW_PORT = API_PORT + 1;
export const E2E_API_PORT = API_PORT + 2;
export const E2E_APP_PORT = API_PORT + 3;
export const E2E_RELEASE_PORT = API_PORT + 4;
