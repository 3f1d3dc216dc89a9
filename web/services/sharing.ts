import {t} from 'i18next';

import {showToast} from '../../src/stores/toastStore';

export async function shareLink(_message: string, url: string): Promise<void> {
  await navigator.clipboard.writeText(url);
  showToast(t('post.linkCopied'));
}
