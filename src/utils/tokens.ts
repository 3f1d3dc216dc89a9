import {t} from 'i18next';

import {CREATOR_SHARE_PERCENT} from '../config/tokenLimits';

/** The currency of prices and orders in tokens. Its minor unit is one token. */
export const TOKEN_CURRENCY = 'TOKEN';

export function formatTokens(count: number): string {
  return t('wallet.tokenCount', {count});
}

export function calculateCreatorShare(tokenCount: number): number {
  return Math.floor((tokenCount * CREATOR_SHARE_PERCENT) / 100);
}
