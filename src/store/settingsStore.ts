import { z } from 'zod';
import { createStore } from 'zustand';
import { APP_FILTERS, APP_KINDS } from '../modules/apps/filterApps';
import { APP_SORT_ORDERS } from '../modules/apps/sortApps';
import { memoizeByServices } from '../services/memoizeByServices';
import { createStoredCollection } from './persistence';

export const THEMES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  theme: z.enum(THEMES).catch('system'),
  includeSystemInUpdates: z.boolean().catch(false),
  onboarded: z.boolean().catch(false),
  appKind: z.enum(APP_KINDS).catch('user'),
  appFilters: z.array(z.enum(APP_FILTERS)).catch([]),
  appSortOrder: z.enum(APP_SORT_ORDERS).catch('name'),
});

export type Settings = z.infer<typeof settingsSchema>;

interface SettingsState extends Settings {
  setSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): void;
}

export const getSettingsStore = memoizeByServices(({ storage }) => {
  const storedSettings = createStoredCollection(storage, 'settings', {
    version: 1,
    schema: z.unknown(),
  });
  return createStore<SettingsState>(set => ({
    ...settingsSchema.parse(Object.fromEntries(storedSettings.readAll())),
    setSetting(name, value) {
      storedSettings.write(name, value);
      set({ [name]: value });
    },
  }));
});
