import i18next from 'i18next';
import {I18nManager} from 'react-native';

import type {Language} from '../api/generated';
import {zLanguage} from '../api/generated/zod.gen';
import {useSettingsStore} from '../stores/settingsStore';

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

function getDeviceLanguage(): Language {
  const [language] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-');
  return zLanguage.safeParse(language).data ?? 'en';
}

/** Switches to the chosen language, or else the device's. A phone changes its layout direction at the next start. */
export async function applyLanguageSetting(): Promise<void> {
  await i18next.changeLanguage(useSettingsStore.getState().language ?? getDeviceLanguage());
  I18nManager.allowRTL(i18next.dir() === 'rtl');
  I18nManager.forceRTL(i18next.dir() === 'rtl');
}
