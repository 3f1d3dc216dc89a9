import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import type {Language} from '../api/generated';
import {zLanguage} from '../api/generated/zod.gen';
import {createPersistOptions} from './persistence';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  themePreference: z.enum(THEME_PREFERENCES),
  hasAskedForNotifications: z.boolean(),
  // Null follows the device.
  language: zLanguage.nullable(),
});
type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({themePreference: 'system', hasAskedForNotifications: false, language: null}),
    {
      ...createPersistOptions('settings', 2, settingsSchema),
      migrate: version1Settings => ({...(version1Settings as Settings), language: null}),
    },
  ),
);

export function setThemePreference(themePreference: Settings['themePreference']): void {
  useSettingsStore.setState({themePreference});
}

export function recordNotificationRequest(): void {
  useSettingsStore.setState({hasAskedForNotifications: true});
}

/** Resolves once the choice is stored. */
export async function saveLanguage(language: Language): Promise<void> {
  await useSettingsStore.setState({language});
}
