import {clearSession, getSession} from '../stores/sessionStore';
import {deleteSession} from './generated';
import {deletePersistedQueries} from './queryPersistence';

/** Deletes the token and the cached server data from this device. Drafts stay. */
export async function signOutLocally(): Promise<void> {
  const session = getSession();
  clearSession();
  if (session) {
    await deletePersistedQueries(session.userId);
  }
}

/** Signs out immediately, and revokes the token if the server is reachable. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([deleteSession({auth: getSession()?.token}), signOutLocally()]);
}
