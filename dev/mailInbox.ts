import axios from 'axios';

import {pollUntil} from '../src/utils/polling';

const DELIVERY_TIMEOUT_MS = 15_000;

/** Returns the six-digit codes in the dev server's inbox for `recipient`, newest first. */
export async function listEmailedCodes(apiBaseUrl: string, recipient: string): Promise<string[]> {
  const {data: emails} = await axios.get<{subject: string}[]>(`${apiBaseUrl}/dev/mail.json`, {
    params: {recipient},
  });
  return emails.flatMap(email => email.subject.match(/^\d{6}/) ?? []);
}

/** Waits until `recipient` has more than `previousCount` codes, and returns the newest. */
export async function waitForEmailedCode(
  apiBaseUrl: string,
  recipient: string,
  previousCount: number,
): Promise<string> {
  const codes = await pollUntil(
    () => listEmailedCodes(apiBaseUrl, recipient),
    ({length}) => length > previousCount,
    DELIVERY_TIMEOUT_MS,
  );
  if (codes.length <= previousCount || codes[0] === undefined) {
    throw new Error(`No new code for recipient=${recipient} within ${DELIVERY_TIMEOUT_MS} ms`);
  }
  return codes[0];
}
