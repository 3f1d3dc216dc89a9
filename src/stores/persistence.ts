import AsyncStorage from '@react-native-async-storage/async-storage';
import type {ZodType} from 'zod';
import {createJSONStorage, type PersistOptions} from 'zustand/middleware';

/**
 * Options for a store in async-storage. Stored state that fails `schema` is ignored, so a change
 * of `schema` needs a higher `version` and a `migrate` function.
 */
export function createPersistOptions<State>(
  name: string,
  version: number,
  schema: ZodType<State>,
): PersistOptions<State> {
  return {
    name,
    version,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedState, initialState) => schema.safeParse(storedState).data ?? initialState,
  };
}
