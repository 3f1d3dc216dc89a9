/** A store purchase is finished only after the server has credited it, so an interrupted one is sent again. */
import {type QueryClient, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {t} from 'i18next';

import {reloadWallet} from '../../api/commerceCache';
import {getErrorCode} from '../../api/errors';
import {submitReceipt} from '../../api/generated';
import {useServices} from '../../context/ServicesContext';
import {useAccount} from '../../hooks/useAccount';
import type {StoreBilling, StorePurchase} from '../../services/types';
import {showToast} from '../../stores/toastStore';

const UNFINISHED_PURCHASES_KEY = ['unfinishedPurchases'];
const RETRY_INTERVAL_MS = 90_000;
// This only asks the device's store, until it lists the purchase.
const PAYMENT_POLL_INTERVAL_MS = 5000;

/** `refused` includes a purchase of another account on this device, which that account can still redeem. */
type PurchaseState = 'finished' | 'pending' | 'unconfirmed' | 'refused';

async function redeemPurchase(
  billing: StoreBilling,
  purchase: StorePurchase,
  queryClient: QueryClient,
): Promise<PurchaseState> {
  const {packId, transactionId} = purchase;
  try {
    const {data} = await submitReceipt({body: {store: billing.store, packId, transactionId}});
    reloadWallet(queryClient);
    showToast(t('wallet.credited', {count: data.tokenCount}));
  } catch (error) {
    switch (getErrorCode(error)) {
      case 'purchase_refunded':
        showToast(t('errors.purchase_refunded'));
        break;
      case 'purchase_pending':
        return 'pending';
      case 'invalid_receipt':
        return 'refused';
      default:
        return 'unconfirmed';
    }
  }
  await billing.finishPurchase(purchase);
  return 'finished';
}

async function redeemUnfinishedPurchases(
  billing: StoreBilling,
  queryClient: QueryClient,
): Promise<PurchaseState[]> {
  const purchases = await billing.listUnfinishedPurchases();
  return Promise.all(purchases.map(purchase => redeemPurchase(billing, purchase, queryClient)));
}

/** Redeems them at launch, on reconnection and on return to the foreground. The data is their states. */
export function useUnfinishedPurchases(isAwaitingPayment = false) {
  const {storeBilling} = useServices();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: UNFINISHED_PURCHASES_KEY,
    queryFn: async () => (storeBilling ? redeemUnfinishedPurchases(storeBilling, queryClient) : []),
    staleTime: 0,
    refetchInterval: ({state: {data: states = [], error}}) => {
      if (error || states.includes('pending') || states.includes('unconfirmed')) {
        return RETRY_INTERVAL_MS;
      }
      return (
        isAwaitingPayment &&
        (states.includes('refused') ? RETRY_INTERVAL_MS : PAYMENT_POLL_INTERVAL_MS)
      );
    },
    meta: {skipPersistence: true},
  });
}

/** A mutation that takes a pack ID. Its data is the store's answer. */
export function usePurchasePack(billing: StoreBilling) {
  const queryClient = useQueryClient();
  const userId = useAccount().id;

  return useMutation({
    meta: {hasInlineError: true},
    mutationFn: (packId: string) => billing.purchasePack(packId, userId),
    onSettled: () => queryClient.refetchQueries({queryKey: UNFINISHED_PURCHASES_KEY}),
  });
}
