/** The tokens of sessions that have ended on this device, until the server has revoked them. */

import {z} from 'zod';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {SecureStorage} from '../services/types';
import {createPersistOptions} from './persistence';

const revocationsSchema = z.object({tokens: z.array(z.string())});

type Revocations = z.infer<typeof revocationsSchema>;

export const useRevocationStore = create<Revocations>()(
  persist((): Revocations => ({tokens: []}), {
    ...createPersistOptions('revocations', 1, revocationsSchema),
    skipHydration: true,
  }),
);

/** Connects the store to `secureStorage` and loads it. Call it before any other function here. */
export async function restoreRevocations(secureStorage: SecureStorage): Promise<void> {
  useRevocationStore.persist.setOptions({storage: createJSONStorage(() => secureStorage)});
  await useRevocationStore.persist.rehydrate();
}

export function addRevocation(token: string): void {
  useRevocationStore.setState(({tokens}) => ({tokens: [...tokens, token]}));
}

export function removeRevocation(token: string): void {
  useRevocationStore.setState(({tokens}) => ({tokens: tokens.filter(other => other !== token)}));
}
