import MockAdapter from 'axios-mock-adapter';

import {client} from '../../api/generated/client.gen';
import {configureHttpClient} from '../../api/httpClient';

configureHttpClient('');

/** Answers the generated client's requests. Its responses still pass through the zod schemas. */
export const apiMock = new MockAdapter(client.instance);
client.setConfig({adapter: apiMock.adapter()});

export function listRequestBodies(path: string) {
  return apiMock.history
    .filter(request => request.url === path && request.data)
    .map(request => JSON.parse(request.data));
}

export function createPendingResponse() {
  return new Promise<never>(() => {});
}

export function createDelayedResponse(delayMs: number, status: number, body?: unknown) {
  return new Promise(resolve => setTimeout(() => resolve([status, body]), delayMs));
}

export function buildErrorBody(code: string) {
  return {code, message: `Test error with code=${code}`};
}
