import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {createPersistOptions} from './persistence';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  themePreference: z.enum(THEME_PREFERENCES),
  hasAskedForNotifications: z.boolean(),
});
type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({themePreference: 'system', hasAskedForNotifications: false}),
    createPersistOptions('settings', 1, settingsSchema),
  ),
);

export function setThemePreference(themePreference: Settings['themePreference']): void {
  useSettingsStore.setState({themePreference});
}

export function recordNotificationRequest(): void {
  useSettingsStore.setState({hasAskedForNotifications: true});
}
