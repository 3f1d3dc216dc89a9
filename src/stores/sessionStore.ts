import {z} from 'zod';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {SecureStorage} from '../services/types';
import {createPersistOptions} from './persistence';

const sessionSchema = z.object({token: z.string(), userId: z.string()});
const sessionStateSchema = z.object({session: sessionSchema.nullable()});

type Session = z.infer<typeof sessionSchema>;
type SessionState = z.infer<typeof sessionStateSchema>;

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({session: null}), {
    ...createPersistOptions('session', 1, sessionStateSchema),
    skipHydration: true,
  }),
);

/** Connects the store to `secureStorage` and loads the session. Call it before any other function here. */
export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  useSessionStore.persist.setOptions({storage: createJSONStorage(() => secureStorage)});
  await useSessionStore.persist.rehydrate();
}

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function startSession(session: Session): void {
  useSessionStore.setState({session});
}

export function clearSession(): void {
  useSessionStore.setState({session: null});
}
