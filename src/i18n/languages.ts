import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';
import {I18nManager} from 'react-native';

import type {Language} from '../api/generated';
import {zLanguage} from '../api/generated/zod.gen';
import type {Services} from '../services/types';
import {useSettingsStore} from '../stores/settingsStore';

const DIRECTION_STORAGE_KEY = 'layoutDirection';

/** Each in its own language, so that a member finds theirs in an app that they cannot read. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  ar: 'العربية',
};

export function getLanguage(): Language {
  return i18next.language as Language;
}

function readDeviceLocaleSubtags(): string[] {
  return new Intl.DateTimeFormat().resolvedOptions().locale.split('-');
}

// Every formatted date needs the region, and creating a formatter is slow.
let deviceLocaleSubtags = readDeviceLocaleSubtags();

export function getDeviceRegion(): string | undefined {
  return deviceLocaleSubtags.find(subtag => /^[A-Z]{2}$/.test(subtag));
}

function getDeviceLanguage(): Language {
  const [language] = deviceLocaleSubtags;
  return zLanguage.safeParse(language).data ?? 'en';
}

/** Switches to the chosen language, or else the device's. */
export async function applyLanguageSetting(restartApp: Services['restartApp']): Promise<void> {
  deviceLocaleSubtags = readDeviceLocaleSubtags();
  await i18next.changeLanguage(useSettingsStore.getState().language ?? getDeviceLanguage());
  const direction = i18next.dir();
  const isRtl = direction === 'rtl';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  // A phone changes its layout direction only at a start. One attempt for each change rules out a loop.
  const isNewDirection = (await AsyncStorage.getItem(DIRECTION_STORAGE_KEY)) !== direction;
  if (isNewDirection) {
    await AsyncStorage.setItem(DIRECTION_STORAGE_KEY, direction);
  }
  if (isNewDirection && I18nManager.isRTL !== isRtl) {
    await restartApp?.();
  }
}
