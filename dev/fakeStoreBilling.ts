/** Stand-in for a store's billing. The development server's sandbox store accepts its purchase tokens. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import {nanoid} from 'nanoid/non-secure';

import type {StoreBilling, StorePurchase} from '../src/services/types';
import {showConfirmation, useDialogStore} from '../src/stores/dialogStore';

const STORAGE_KEY = 'fakeStorePurchases';
const PENDING_DURATION_MS = 10_000;
const PACKS = [
  {id: 'tokens_100', localizedPrice: '$1.49'},
  {id: 'tokens_500', localizedPrice: '$6.99'},
  {id: 'tokens_1200', localizedPrice: '$15.99'},
];

type FakePurchase = StorePurchase & {paidAt: number};
type Outcome = 'purchased' | 'pending' | 'failed' | 'cancelled';

async function loadPurchases(): Promise<FakePurchase[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
}

function savePurchases(purchases: FakePurchase[]): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(purchases));
}

function promptForOutcome(): Promise<Outcome> {
  return new Promise(resolve => {
    showConfirmation({
      title: 'Sandbox store',
      message: 'No money moves. A pending purchase is paid after ten seconds.',
      actions: [
        {label: 'Pay', onPress: () => resolve('purchased')},
        {label: 'Leave pending', onPress: () => resolve('pending')},
        {label: 'Fail', isDestructive: true, onPress: () => resolve('failed')},
      ],
    });
    const unsubscribe = useDialogStore.subscribe(({selectedAction}) => {
      unsubscribe();
      if (!selectedAction) {
        resolve('cancelled');
      }
    });
  });
}

export const fakeStoreBilling: StoreBilling = {
  store: 'google_play',
  listPacks: async packIds => PACKS.filter(({id}) => packIds.includes(id)),
  async purchasePack(packId, userId) {
    const outcome = await promptForOutcome();
    if (outcome === 'failed') {
      throw new Error(`The sandbox purchase of packId=${packId} failed`);
    }
    if (outcome !== 'cancelled') {
      const transactionId = `sandbox.${packId}.${userId}.${nanoid()}`;
      const paidAt = Date.now() + (outcome === 'pending' ? PENDING_DURATION_MS : 0);
      await savePurchases([...(await loadPurchases()), {packId, transactionId, paidAt}]);
    }
    return outcome;
  },
  listUnfinishedPurchases: async () =>
    (await loadPurchases()).filter(({paidAt}) => paidAt <= Date.now()),
  finishPurchase: async ({transactionId}) =>
    savePurchases(
      (await loadPurchases()).filter(purchase => purchase.transactionId !== transactionId),
    ),
};
