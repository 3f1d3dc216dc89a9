import {type AxiosError, isCancel} from 'axios';

import {getLanguage} from '../i18n/languages';
import {getSession} from '../stores/sessionStore';
import {recheckConnection} from './connection';
import {convertToApiError} from './errors';
import {client} from './generated/client.gen';
import {endRevokedSession} from './signOut';

const REQUEST_TIMEOUT_MS = 15_000;

export function configureHttpClient(apiBaseUrl: string): void {
  client.setConfig({
    baseURL: apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => getSession()?.token,
  });
  client.instance.interceptors.request.clear();
  client.instance.interceptors.request.use(request => {
    request.headers.set('Accept-Language', getLanguage());
    return request;
  });
  client.instance.interceptors.response.clear();
  client.instance.interceptors.response.use(undefined, handleRequestError);
}

export function getServerUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}

async function handleRequestError(error: AxiosError): Promise<never> {
  // A late response to a previous session's request must not end the current session.
  const isCurrentSession = error.config?.headers.Authorization === `Bearer ${getSession()?.token}`;
  const apiError = convertToApiError(error);

  if (apiError.code === 'unauthorized' && isCurrentSession) {
    await endRevokedSession();
  } else if (apiError.code === 'network_error' && !isCancel(error)) {
    recheckConnection();
  }
  throw apiError;
}
