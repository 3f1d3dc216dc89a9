import {Image} from 'expo-image';
import {t} from 'i18next';

import {useDialogStore} from '../stores/dialogStore';
import {closeReportSheet} from '../stores/reportStore';
import {clearSession, getSession} from '../stores/sessionStore';
import {showToast} from '../stores/toastStore';
import {deleteSession} from './generated';
import {deletePersistedQueries} from './queryPersistence';

/** Deletes the token and the cached server data from this device. Drafts stay. */
export async function signOutLocally(): Promise<void> {
  const session = getSession();
  clearSession();
  useDialogStore.setState(useDialogStore.getInitialState(), true);
  closeReportSheet();
  if (session) {
    await Promise.allSettled([deletePersistedQueries(session.userId), Image.clearDiskCache()]);
  }
}

/** For when the server refuses the current token. */
export async function endRevokedSession(): Promise<void> {
  showToast(t('errors.unauthorized'));
  await signOutLocally();
}

/** Signs out immediately, and revokes the token if the server is reachable. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([deleteSession({auth: getSession()?.token}), signOutLocally()]);
}
