import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/task-queue';
import { LANGUAGES, resolveDeviceLanguage, type Language } from '@/locales/i18n';
import type { Platform } from '@/platform/platform';

import { NEWEST_FIRST, SORT_FIELDS, SORT_ORDERS } from '../search/search.types';

const STORAGE_KEY = 'preferences';

// `catch` supplies the default for a missing value, and for one that this version does not know.
const preferencesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  defaultSort: z
    .object({ field: z.enum(SORT_FIELDS), order: z.enum(SORT_ORDERS) })
    .catch(NEWEST_FIRST),
  acceptedDisclaimer: z
    .object({ version: z.number(), acceptedAt: z.string() })
    .nullable()
    .catch(null),
  isAppLockEnabled: z.boolean().catch(false),
  appLockTimeoutSeconds: z.number().catch(60),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export type PreferenceService = ReturnType<typeof createPreferenceService>;

/** Plain preferences, stored unencrypted because they are needed before the archive opens. */
export function createPreferenceService({ preferenceStorage, device }: Platform) {
  const store = createStore<Preferences>(() => preferencesSchema.parse({}));
  const enqueue = createTaskQueue();

  return {
    store,

    loadPreferences: () =>
      enqueue(async () => {
        const json = await preferenceStorage.getItem(STORAGE_KEY);
        store.setState(preferencesSchema.parse(JSON.parse(json ?? '{}')));
      }),

    updatePreferences: (changes: Partial<Preferences>) =>
      enqueue(async () => {
        const preferences = { ...store.getState(), ...changes };
        await preferenceStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
        store.setState(preferences);
      }),

    clearPreferences: () =>
      enqueue(async () => {
        await preferenceStorage.clear();
        store.setState(store.getInitialState());
      }),

    getLanguage(): Language {
      const { language } = store.getState();
      return language === 'system' ? resolveDeviceLanguage(device.getLanguageCodes()) : language;
    },
  };
}
