import {Image} from 'expo-image';
import {t} from 'i18next';

import {useDialogStore} from '../stores/dialogStore';
import {closeReportSheet} from '../stores/reportStore';
import {addRevocation, removeRevocation, useRevocationStore} from '../stores/revocationStore';
import {clearSession, getSession} from '../stores/sessionStore';
import {showToast} from '../stores/toastStore';
import {getErrorCode} from './errors';
import {deleteSession} from './generated';
import {deletePersistedQueries} from './queryPersistence';

/** Deletes the session and the cached server data from this device. Drafts stay. */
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

/** Signs out immediately. The token is revoked as soon as the server is reachable. */
export async function signOut(): Promise<void> {
  const session = getSession();
  if (session) {
    addRevocation(session.token);
  }
  await Promise.all([signOutLocally(), revokeEndedSessions()]);
}

/** Never rejects: a token whose request fails stays stored for the next call. */
export async function revokeEndedSessions(): Promise<void> {
  for (const token of useRevocationStore.getState().tokens) {
    const isRevoked = await deleteSession({auth: token}).then(
      () => true,
      error => getErrorCode(error) === 'unauthorized',
    );
    if (isRevoked) {
      removeRevocation(token);
    }
  }
}
