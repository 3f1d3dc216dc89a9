import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';

import type {SecureStorage} from '../types';

// The default access control shows a biometric prompt on every read.
const OPTIONS = {service: 'app.bobbin', accessControl: 'none'} as const;

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const item = await getItem(key, OPTIONS);
    return item?.value ?? null;
  },
  async setItem(key, value) {
    await setItem(key, value, OPTIONS);
  },
  async removeItem(key) {
    await deleteItem(key, OPTIONS);
  },
};
