import {t} from 'i18next';

import {LINK_PREFIX} from '../../src/config/links';
import {showToast} from '../../src/stores/toastStore';

export function convertToBrowserUrl(appUrl: string): string {
  return appUrl.replace(LINK_PREFIX, `${location.origin}/`);
}

export async function shareLink(_message: string, url: string): Promise<void> {
  await navigator.clipboard.writeText(convertToBrowserUrl(url));
  showToast(t('post.linkCopied'));
}
