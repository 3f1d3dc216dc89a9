import {requestSignInCode, type SessionResponse, verifySignInCode} from '../src/api/generated';
import {listEmailedCodes, waitForEmailedCode} from './mailInbox';

/** Signs in through the real API, with the code that arrives in the dev server's inbox. */
export async function signInByEmail(apiBaseUrl: string, email: string): Promise<SessionResponse> {
  const previousCodes = await listEmailedCodes(apiBaseUrl, email);
  const {data: challenge} = await requestSignInCode({baseURL: apiBaseUrl, body: {email}});
  const code = await waitForEmailedCode(apiBaseUrl, email, previousCodes.length);
  const {data: session} = await verifySignInCode({
    baseURL: apiBaseUrl,
    body: {...challenge, code, deviceName: 'Test login'},
  });
  return session;
}
