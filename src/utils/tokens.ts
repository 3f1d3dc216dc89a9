import {t} from 'i18next';

import type {WalletResponse} from '../api/generated';

/** The currency of prices and orders in tokens. Its minor unit is one token. */
export const TOKEN_CURRENCY = 'TOKEN';

export function formatTokens(count: number): string {
  return t('wallet.tokenCount', {count});
}

export function calculateCreatorShare(
  tokenCount: number,
  {creatorSharePercent}: WalletResponse,
): number {
  return Math.floor((tokenCount * creatorSharePercent) / 100);
}
